import { lookUpBarcodeContract } from '@corklight/core/bottle_scans/bottleScan';
import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { Sheet } from '../common/Sheet';

export function BarcodeEntrySheet({
  initialBarcode,
  onSubmit,
  onClose,
}: {
  initialBarcode: string;
  onSubmit(barcode: string): void;
  onClose(): void;
}) {
  const form = useForm({
    resolver: zodResolver(lookUpBarcodeContract.request),
    defaultValues: { barcode: initialBarcode },
  });
  const submitForm = form.handleSubmit(({ barcode }) => onSubmit(barcode));
  return (
    <Sheet title="Type the barcode" onClose={onClose}>
      <FormTextField
        control={form.control}
        name="barcode"
        label="Barcode number"
        inputMode="numeric"
        autoFocus
        onSubmitEditing={submitForm}
      />
      <Button label="Find this wine" onPress={submitForm} />
    </Sheet>
  );
}
