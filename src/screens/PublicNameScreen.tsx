import { displayNameSchema, type User } from '@corklight/core/account';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { MemberGate } from '../components/account/MemberGate';
import { FormTextField } from '../components/common/FormTextField';
import { Screen } from '../components/common/Screen';
import { SubmitButton } from '../components/common/SubmitButton';
import { useFormClose } from '../hooks/useFormClose';
import { useSaveDisplayName } from '../hooks/useSaveDisplayName';

const nameFormSchema = z.object({ displayName: displayNameSchema });

function PublicNameForm({ member }: { member: User }) {
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { displayName: member.displayName },
  });
  const closeForm = useFormClose(formState.isDirty);
  const save = useSaveDisplayName(member.id);
  const submit = handleSubmit(input => save.mutate(input.displayName, { onSuccess: closeForm }));
  return (
    <Screen
      kind="form"
      title="Your name"
      footer={<SubmitButton label="Save name" mutation={save} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Public name"
        hint="Shown on all your reviews, past ones too. A nickname is fine."
        autoFocus
        autoComplete="nickname"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </Screen>
  );
}

export function PublicNameScreen() {
  return (
    <MemberGate kind="form" title="Your name" purpose="choose a name">
      {member => <PublicNameForm member={member} />}
    </MemberGate>
  );
}
