import { EMAIL_CODE_RESEND_DELAY_MS } from '@corklight/core/account';
import { useEffect, useState } from 'react';
import { useEmailCodeRequest } from '../../hooks/useSignIn';
import { showErrorToast, showToast } from '../../stores/toast';
import { Button } from '../common/Button';

export function ResendButton({ email }: { email: string }) {
  const [now, setNow] = useState(Date.now);
  const [sentAt, setSentAt] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const resendCode = useEmailCodeRequest();

  function requestNewCode(): void {
    resendCode.mutate(email, {
      onSuccess: () => {
        setSentAt(Date.now());
        showToast('We sent a new code');
      },
      onError: showErrorToast,
    });
  }

  const remainingSeconds = Math.ceil((sentAt + EMAIL_CODE_RESEND_DELAY_MS - now) / 1000);
  return (
    <Button
      label={remainingSeconds > 0 ? `Send a new code in ${remainingSeconds} s` : 'Send a new code'}
      variant="plain"
      isDisabled={remainingSeconds > 0}
      isLoading={resendCode.isPending}
      onPress={requestNewCode}
    />
  );
}
