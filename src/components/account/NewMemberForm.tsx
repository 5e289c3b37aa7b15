import { completeSignUpContract, type User } from '@corklight/core/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm } from 'react-hook-form';
import { useSignUp } from '../../hooks/useSignIn';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { FormTextField } from '../common/FormTextField';
import { InlineError } from '../common/InlineError';
import { Column, Row } from '../common/Layout';
import { SubmitButton } from '../common/SubmitButton';
import { SignInHeading } from './SignInHeading';

interface NewMemberFormProps {
  suggestedName: string;
  onCreated(user: User): Promise<void>;
}

export function NewMemberForm({ suggestedName, onCreated }: NewMemberFormProps) {
  const navigation = useNavigation();
  const form = useForm({
    resolver: zodResolver(completeSignUpContract.request),
    defaultValues: { displayName: suggestedName },
  });
  const legalAge = useController({ control: form.control, name: 'isOfLegalAge' });
  const signUp = useSignUp(onCreated);
  return (
    <Column gap="lg">
      <SignInHeading title="Welcome to Corklight">One last step.</SignInHeading>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Public name"
        hint="Shown on your reviews. A nickname is fine."
        autoFocus
        autoComplete="nickname"
      />
      <Column>
        <ChoiceRow
          label="I’m of legal drinking age where I live"
          role="checkbox"
          isChecked={legalAge.field.value === true}
          onPress={() => legalAge.field.onChange(!legalAge.field.value)}
        />
        <InlineError message={legalAge.fieldState.error?.message} />
      </Column>
      <SubmitButton
        label="Create my account"
        mutation={signUp}
        onPress={form.handleSubmit(({ displayName }) => signUp.mutate(displayName))}
      />
      <Column>
        <AppText variant="small" isCentered>
          By joining you agree to the community rules.
        </AppText>
        <Row isWrapping>
          <Button
            label="Community rules"
            variant="plain"
            isFlexible
            onPress={() => navigation.navigate('CommunityRules')}
          />
          <Button
            label="Privacy"
            variant="plain"
            isFlexible
            onPress={() => navigation.navigate('Privacy')}
          />
        </Row>
      </Column>
    </Column>
  );
}
