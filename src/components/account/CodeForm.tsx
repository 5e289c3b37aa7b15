import { emailCodeSchema } from '@corklight/core/account';
import { hasErrorCode } from '@corklight/core/errors';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import {
  useEmailCodeSignIn,
  type AuthenticationHandler,
  type CodeDelivery,
} from '../../hooks/useSignIn';
import { typography } from '../../theme/scales';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Column } from '../common/Layout';
import { TextField } from '../common/TextField';
import { formatEmailAddress } from './formatEmailAddress';
import { ResendButton } from './ResendButton';
import { SignInHeading } from './SignInHeading';

interface CodeFormProps {
  delivery: CodeDelivery;
  onCodeSent(delivery: CodeDelivery): void;
  onAuthenticated: AuthenticationHandler;
  onChangeAddress(): void;
}

function isCompleteCode(code: string): boolean {
  return emailCodeSchema.safeParse(code).success;
}

export function CodeForm({
  delivery,
  onCodeSent,
  onAuthenticated,
  onChangeAddress,
}: CodeFormProps) {
  const { email, isNew } = delivery;
  const [code, setCode] = useState('');
  const verifyCode = useEmailCodeSignIn(email, onAuthenticated);
  const errorMessage = verifyCode.error && describeError(verifyCode.error);
  const isCodeWrong = hasErrorCode(verifyCode.error, 'invalid-argument');
  const isCodeExpired = hasErrorCode(verifyCode.error, 'failed-precondition');

  function handleChangeText(text: string): void {
    const digits = text.replace(/\D/g, '');
    setCode(digits);
    if (digits !== code && isCompleteCode(digits) && !verifyCode.isPending) {
      verifyCode.mutate(digits);
    }
  }

  function handleCodeSent(newDelivery: CodeDelivery): void {
    if (newDelivery.isNew) {
      setCode('');
      verifyCode.reset();
    }
    onCodeSent(newDelivery);
  }

  return (
    <Column gap="lg">
      <SignInHeading title="Check your inbox">
        {isNew ? 'We sent a 6-digit code to' : 'Your last code still works. We sent it to'}
        {'\n'}
        <AppText variant="label">{formatEmailAddress(email)}</AppText>
      </SignInHeading>
      <TextField
        label="6-digit code"
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={handleChangeText}
        error={isCodeWrong ? errorMessage : null}
        style={styles.code}
      />
      <ErrorNotice message={isCodeWrong ? null : errorMessage} />
      {!isCodeExpired && (
        <Button
          label="Continue"
          isDisabled={!isCompleteCode(code)}
          isLoading={verifyCode.isPending}
          onPress={() => verifyCode.mutate(code)}
        />
      )}
      <Column>
        <ResendButton
          delivery={delivery}
          variant={isCodeExpired ? 'primary' : 'plain'}
          onCodeSent={handleCodeSent}
        />
        <Button label="Use another address" variant="plain" onPress={onChangeAddress} />
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  code: { fontSize: typography.title.fontSize, letterSpacing: 8, textAlign: 'center' },
});
