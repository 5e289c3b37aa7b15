import { setModeratorRoleContract } from '@corklight/core/moderation';
import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm } from 'react-hook-form';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { useSetModeratorRole } from '../../hooks/useModeration';
import { FormTextField } from '../common/FormTextField';
import { PillGroup } from '../common/PillGroup';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

const ROLE_OPTIONS = [
  { value: true, label: 'Moderator' },
  { value: false, label: 'Member' },
];

export function ModeratorRoleSheet({ onClose }: { onClose(): void }) {
  const { control, getValues, handleSubmit } = useForm({
    resolver: zodResolver(setModeratorRoleContract.request),
    defaultValues: { email: '', isModerator: true },
  });
  const role = useController({ control, name: 'isModerator' }).field;
  const roleChange = useSetModeratorRole(onClose);

  async function confirmClose(): Promise<void> {
    if (getValues('email') === '' || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title="Change a role" onClose={confirmClose}>
      <FormTextField
        control={control}
        name="email"
        label="Member’s e-mail address"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <PillGroup
        label="New role"
        options={ROLE_OPTIONS}
        value={role.value}
        onChange={role.onChange}
      />
      <SubmitButton
        label="Save role"
        mutation={roleChange}
        onPress={handleSubmit(request => roleChange.mutate(request))}
      />
    </Sheet>
  );
}
