import { ActivityIndicator } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import { useSocialSignIn, type AuthenticationHandler } from '../../hooks/useSignIn';
import { colors } from '../../theme/colors';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { InlineError } from '../common/InlineError';
import { Column } from '../common/Layout';

export function SocialButtons({ onAuthenticated }: { onAuthenticated: AuthenticationHandler }) {
  const { socialSignIn } = getDevice();
  const signIn = useSocialSignIn(onAuthenticated);
  return (
    <Column gap="md">
      <AppText variant="small" isCentered>
        or
      </AppText>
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
      <InlineError message={signIn.error && describeError(signIn.error)} />
    </Column>
  );
}
