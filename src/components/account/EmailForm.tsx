import { requestEmailCodeContract } from '@corklight/core/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useEmailCodeRequest, type CodeDelivery } from '../../hooks/useSignIn';
import { describeError } from '../../utils/describeError';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { SignInHeading } from './SignInHeading';

interface EmailFormProps {
  purpose: string;
  initialEmail: string;
  onCodeSent(delivery: CodeDelivery): void;
}

export function EmailForm({ purpose, initialEmail, onCodeSent }: EmailFormProps) {
  const form = useForm({
    resolver: zodResolver(requestEmailCodeContract.request),
    defaultValues: { email: initialEmail },
  });
  const sendCode = useEmailCodeRequest(onCodeSent);
  const submitForm = form.handleSubmit(({ email }) => sendCode.requestCode(email));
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
