import { listNameSchema, type ListScan } from '@corklight/core/list_scans/listScan';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useRenameListScan } from '../../hooks/useListScans';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';
import { SubmitButton } from '../common/SubmitButton';

const nameFormSchema = z.object({ name: listNameSchema });

interface ListOptionsSheetProps {
  listScan: ListScan;
  onDelete(): void;
  onClose(): void;
}

export function ListOptionsSheet({ listScan, onDelete, onClose }: ListOptionsSheetProps) {
  const renameList = useRenameListScan(listScan.id);
  const form = useForm({
    resolver: zodResolver(nameFormSchema),
    defaultValues: { name: listScan.name ?? '' },
  });
  const submitForm = form.handleSubmit(({ name }) =>
    renameList.mutate(name, { onSuccess: onClose }),
  );
  return (
    <Sheet title="This list" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="name"
        label="Restaurant"
        hint="Its name in Past wine lists."
        autoCapitalize="words"
        onSubmitEditing={submitForm}
      />
      <SubmitButton label="Save name" mutation={renameList} onPress={submitForm} />
      <Button label="Delete this list" variant="plainDanger" onPress={onDelete} />
    </Sheet>
  );
}
