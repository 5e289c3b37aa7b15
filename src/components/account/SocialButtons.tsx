import { ActivityIndicator } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { useSocialSignIn, type AuthenticationHandler } from '../../hooks/useSignIn';
import { colors } from '../../theme/colors';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Divider } from '../common/Divider';
import { ErrorNotice } from '../common/ErrorNotice';
import { Column, Row } from '../common/Layout';

export function SocialButtons({ onAuthenticated }: { onAuthenticated: AuthenticationHandler }) {
  const { socialSignIn } = getDevice();
  const signIn = useSocialSignIn(onAuthenticated);
  return (
    <Column gap="md">
      <Row gap="md">
        <Column isFlexible>
          <Divider />
        </Column>
        <AppText variant="small">or</AppText>
        <Column isFlexible>
          <Divider />
        </Column>
      </Row>
      <ErrorNotice message={signIn.error && describeError(signIn.error)} />
      {signIn.isPending ? (
        <ActivityIndicator aria-label="Signing in" size="large" color={colors.accentText} />
      ) : (
        socialSignIn.providers.map(provider => (
          <socialSignIn.Button
            key={provider}
            provider={provider}
            onPress={() => signIn.mutate(provider)}
          />
        ))
      )}
    </Column>
  );
}
