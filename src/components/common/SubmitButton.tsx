import { describeError } from '../../utils/describeError';
import { Button, type ButtonProps } from './Button';
import { InlineError } from './InlineError';

interface SubmitButtonProps extends ButtonProps {
  mutation: { isPending: boolean; error: Error | null };
}

/** A button that shows the progress of `mutation`, with its error above it. */
export function SubmitButton({ mutation, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <InlineError message={mutation.error && describeError(mutation.error)} />
      <Button {...buttonProps} isLoading={mutation.isPending} />
    </>
  );
}
