import { requestEmailCodeContract } from '@corklight/core/account';
import { hasErrorCode } from '@corklight/core/errors';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useEmailCodeRequest } from '../../hooks/useSignIn';
import { describeError } from '../../utils/describeError';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { SignInHeading } from './SignInHeading';

interface EmailFormProps {
  purpose: string;
  initialEmail: string;
  onCodeSent(email: string): void;
}

export function EmailForm({ purpose, initialEmail, onCodeSent }: EmailFormProps) {
  const form = useForm({
    resolver: zodResolver(requestEmailCodeContract.request),
    defaultValues: { email: initialEmail },
  });
  const sendCode = useEmailCodeRequest();

  function requestCode(email: string): void {
    sendCode.mutate(email, {
      onSettled: (_result, error) => {
        // `already-exists` means that a code sent in the last minute is still valid.
        if (!error || hasErrorCode(error, 'already-exists')) {
          onCodeSent(email);
        }
      },
    });
  }

  const submitForm = form.handleSubmit(({ email }) => requestCode(email));
  return (
    <Column gap="lg">
      <SignInHeading
        title={`Sign up to ${purpose}`}
        subtitle="It’s free, with no password. Already a member? Sign in the same way."
      />
      <FormTextField
        control={form.control}
        name="email"
        label="E-mail address"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={submitForm}
        error={sendCode.error && describeError(sendCode.error)}
      />
      <Button label="Send me a code" isLoading={sendCode.isPending} onPress={submitForm} />
    </Column>
  );
}
