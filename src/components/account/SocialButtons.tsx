import { getDevice } from '../../device/deviceRegistry';
import { useSocialSignIn, type AuthenticationHandler } from '../../hooks/useSignIn';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Column } from '../common/Layout';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

export function SocialButtons({ onAuthenticated }: { onAuthenticated: AuthenticationHandler }) {
  const { socialSignIn } = getDevice();
  const signIn = useSocialSignIn(onAuthenticated);
  return (
    <Column gap="md">
      <AppText variant="small" isCentered>
        or
      </AppText>
      {socialSignIn.providers.map(provider => (
        <Button
          key={provider}
          {...PROVIDER_BUTTONS[provider]}
          variant="secondary"
          isDisabled={signIn.isPending}
          isLoading={signIn.isPending && signIn.variables === provider}
          onPress={() => signIn.mutate(provider)}
        />
      ))}
      <InlineError message={signIn.error && describeError(signIn.error)} />
    </Column>
  );
}
