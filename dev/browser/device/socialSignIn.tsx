import capitalize from 'lodash/capitalize';
import { Button } from '../../../src/components/common/Button';
import type { SocialButtonProps, SocialSignInService } from '../../../src/device/types';
import { showDialog } from './DeviceDialog';

function SocialButton({ provider, onPress }: SocialButtonProps) {
  return (
    <Button
      label={`Continue with ${capitalize(provider)}`}
      icon={`logo-${provider}`}
      variant="secondary"
      onPress={onPress}
    />
  );
}

export const socialSignIn: SocialSignInService = {
  providers: ['apple', 'google'],
  Button: SocialButton,
  async requestCredential(provider) {
    const providerName = capitalize(provider);
    const values = await showDialog({
      title: `Sign in with ${providerName}`,
      submitLabel: 'Use this account',
      children: (
        <>
          <p>The Auth emulator accepts any address. Nothing is sent to {providerName}.</p>
          <label>
            {providerName} account
            <input type="email" name="email" required />
          </label>
        </>
      ),
    });
    if (!values) {
      return null;
    }
    const email = String(values.get('email')).toLowerCase();
    // The Auth emulator accepts JSON claims in place of a signed ID token.
    return { provider, idToken: JSON.stringify({ sub: email, email, email_verified: true }) };
  },
};
