import { createCollectionFormSchema } from '@corklight/core/cellar/forms';
import type { CellarCollection } from '@corklight/core/cellar/records';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useCollections } from '../../hooks/useCellar';
import { confirmDiscard } from '../../hooks/useDiscardGuard';
import { saveRecord } from '../../stores/cellar/edits';
import { describeError } from '../../utils/describeError';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { SingleTapButton } from './SingleTapButton';

interface CollectionSheetProps {
  userId: string;
  /** The collection to rename. Without it, a collection is created. */
  collection?: CellarCollection;
  onClose(): void;
  onSaved?: (collectionId: string) => void;
  onDelete?: () => void;
}

export function CollectionSheet({
  userId,
  collection,
  onClose,
  onSaved,
  onDelete,
}: CollectionSheetProps) {
  const otherNames = useCollections(userId)
    .filter(({ id }) => id !== collection?.id)
    .map(({ name }) => name);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createCollectionFormSchema(otherNames)),
    defaultValues: { name: collection?.name ?? '' },
  });
  const { isDirty } = formState;
  const save = useMutation({
    mutationFn: (name: string) =>
      saveRecord('cellarCollections', {
        userId,
        original: collection,
        fields: { name, isDefault: false },
      }),
    onSuccess: collectionId => {
      onSaved?.(collectionId);
      onClose();
    },
  });
  const submitForm = handleSubmit(({ name }) => save.mutate(name));

  async function confirmClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) {
      onClose();
    }
  }

  return (
    <Sheet title={collection ? 'Edit collection' : 'New collection'} onClose={confirmClose}>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        placeholder="Such as Weeknights"
        autoFocus={!collection}
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorNotice message={save.error && describeError(save.error)} />
      <SingleTapButton
        label={collection ? 'Rename' : 'Create'}
        isLoading={save.isPending}
        onPress={submitForm}
      />
      {onDelete && <Button label="Delete collection" variant="plainDanger" onPress={onDelete} />}
    </Sheet>
  );
}
