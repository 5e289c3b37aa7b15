import { requestEmailCodeContract } from '@corklight/core/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useEmailCodeRequest, type CodeDelivery } from '../../hooks/useSignIn';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { SubmitButton } from '../common/SubmitButton';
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
      <SignInHeading title={`Sign up to ${purpose}`}>
        It’s free, with no password. Already a member? Sign in the same way.
      </SignInHeading>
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
      />
      <SubmitButton label="Send me a code" mutation={sendCode} onPress={submitForm} />
    </Column>
  );
}
