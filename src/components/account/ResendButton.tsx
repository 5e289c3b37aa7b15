import { useEffect, useState } from 'react';
import { useEmailCodeRequest, type CodeDelivery } from '../../hooks/useSignIn';
import { showToast } from '../../stores/toast';
import { describeError, formatResetTime } from '../../utils/describeError';
import { Button, type ButtonVariant } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';

const MAX_COUNTDOWN_SECONDS = 90;

interface ResendButtonProps {
  delivery: CodeDelivery;
  variant: ButtonVariant;
  onCodeSent(delivery: CodeDelivery): void;
}

export function ResendButton({
  delivery: { email, resendAt },
  variant,
  onCodeSent,
}: ResendButtonProps) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, []);
  const { requestCode, isPending, error } = useEmailCodeRequest(delivery => {
    showToast(delivery.isNew ? 'We sent a new code' : 'No new code yet. The last one still works.');
    onCodeSent(delivery);
  });

  const remainingSeconds = Math.ceil((resendAt - now) / 1000);
  const delayText =
    remainingSeconds > MAX_COUNTDOWN_SECONDS
      ? formatResetTime(resendAt)
      : `in ${remainingSeconds} s`;
  return (
    <>
      <ErrorNotice message={error && describeError(error)} />
      <Button
        label={remainingSeconds > 0 ? `Send a new code ${delayText}` : 'Send a new code'}
        variant={variant}
        isDisabled={remainingSeconds > 0}
        isLoading={isPending}
        onPress={() => requestCode(email)}
      />
    </>
  );
}
