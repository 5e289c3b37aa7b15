import { describeError } from '../../utils/describeError';
import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './ErrorNotice';

interface SubmitButtonProps extends ButtonProps {
  mutation: { isPending: boolean; error: Error | null };
  /** The error of a control that cannot take focus, and so can be off screen. */
  validationMessage?: string;
}

/** A button that shows the progress of `mutation`, with its error above it. */
export function SubmitButton({ mutation, validationMessage, ...buttonProps }: SubmitButtonProps) {
  return (
    <>
      <ErrorNotice
        message={validationMessage ?? (mutation.error && describeError(mutation.error))}
      />
      <Button {...buttonProps} isLoading={mutation.isPending} />
    </>
  );
}
