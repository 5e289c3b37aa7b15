import type { LabelReading } from '@corklight/core/bottle_scans/labelReading';
import {
  createPrivateWineFormSchema,
  toPrivateWineFormValues,
  type PrivateWineFormValues,
} from '@corklight/core/cellar/privateWineForm';
import { formatVintage } from '@corklight/core/vintage';
import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { PrivateWineEditor } from '../components/private_wine/PrivateWineEditor';
import { MissingScan } from '../components/scan/result/MissingScan';
import { useFormClose } from '../hooks/useFormClose';
import { useScanEstimate } from '../hooks/useScannedBottles';
import type { ScreenProps } from '../navigation/routes';
import type { RecentScan } from '../stores/formats/recentScans';
import { updateRecentScan, useRecentScan } from '../stores/scans/recentScans';

function toFormValues(reading: LabelReading): PrivateWineFormValues {
  const { name, wineryName, type, abv } = reading;
  return {
    name,
    wineryName,
    type,
    vintage: formatVintage(reading),
    abv: String(abv ?? ''),
    taste: null,
  };
}

function ReadingForm({ scan, reading }: { scan: RecentScan; reading: LabelReading }) {
  const fields = useScanEstimate(scan)?.fields;
  const [evidence] = useState({ savedWine: fields });
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPrivateWineFormSchema(evidence)),
    defaultValues: fields ? toPrivateWineFormValues(fields) : toFormValues(reading),
  });
  const closeForm = useFormClose(formState.isDirty);
  const submitForm = handleSubmit(editedFields => {
    updateRecentScan(scan.id, { editedFields });
    closeForm();
  });
  return (
    <Screen
      kind="form"
      title="Edit this bottle"
      footer={
        <Button label="Done" isDisabled={formState.isSubmitSuccessful} onPress={submitForm} />
      }
    >
      <PrivateWineEditor control={control} evidence={evidence} />
    </Screen>
  );
}

/** Corrects what a scan read. Nothing is saved to an account until the scan is confirmed. */
export function ScanEditScreen({ route }: ScreenProps<'ScanEdit'>) {
  const scan = useRecentScan(route.params.scanId);
  return scan?.reading ? <ReadingForm scan={scan} reading={scan.reading} /> : <MissingScan />;
}
