import { useMutation } from '@tanstack/react-query';
import { signInWithSocialCredential } from '../../api/auth';
import { getDevice } from '../../device/deviceRegistry';
import type { SocialProvider } from '../../device/types';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { InlineError } from '../common/InlineError';
import { Column } from '../common/Layout';

const PROVIDER_BUTTONS = {
  apple: { label: 'Continue with Apple', icon: 'logo-apple' },
  google: { label: 'Continue with Google', icon: 'logo-google' },
} as const;

export function SocialButtons({
  onAuthenticated,
}: {
  onAuthenticated(uid: string): Promise<void>;
}) {
  const { socialSignIn } = getDevice();
  const signIn = useMutation({
    mutationFn: async (provider: SocialProvider) => {
      const credential = await socialSignIn.requestCredential(provider);
      if (credential) {
        await onAuthenticated(await signInWithSocialCredential(credential));
      }
    },
  });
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
