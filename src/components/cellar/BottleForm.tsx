import { findUsualCurrency } from '@corklight/core/cellar/cellarSummary';
import { createBottleFormSchema, toBottleFormValues } from '@corklight/core/cellar/forms';
import {
  bottleFieldsSchema,
  getDefaultCollectionId,
  MAX_QUANTITY,
  type BottleFields,
} from '@corklight/core/cellar/records';
import { formatCount } from '@corklight/core/text';
import { formatVintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useCollections, useReplica } from '../../hooks/useCellar';
import { useEditedRecord, useRecordSave } from '../../hooks/useRecordForm';
import type { StackParams } from '../../navigation/routes';
import { saveBottle } from '../../stores/cellar/edits';
import { showToast } from '../../stores/toast';
import { getToday } from '../../utils/calendarDates';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { PillGroup } from '../common/PillGroup';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { BottleDetailFields } from './BottleDetailFields';
import { QuantityField } from './QuantityField';
import { RecordHeading } from './RecordHeading';
import { VINTAGE_FIELD } from './vintageField';

interface BottleFormProps {
  title: string;
  userId: string;
  wine: WineSummary;
  params: StackParams['BottleForm'];
}

export function BottleForm({ title, userId, wine, params }: BottleFormProps) {
  const navigation = useNavigation();
  const collections = useCollections(userId);
  const bottles = useReplica(state => state.contents.tables.cellarBottles);
  const [usualCurrency] = useState(() => findUsualCurrency(bottles));
  const { bottleId: recordId, refusedOperationId } = params;
  const { original, initialFields } = useEditedRecord('cellarBottles', bottleFieldsSchema, {
    recordId,
    refusedOperationId,
  });
  const [areDetailsShown, setAreDetailsShown] = useState(initialFields !== undefined);

  const requestedCollectionId = initialFields?.collectionId ?? params.collectionId;
  const collectionId =
    collections.find(({ id }) => id === requestedCollectionId)?.id ??
    getDefaultCollectionId(userId);
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createBottleFormSchema(wine, { today: getToday(), original })),
    defaultValues: {
      ...toBottleFormValues({ ...initialFields, collectionId }, usualCurrency),
      vintage: params.vintage || formatVintage(initialFields ?? wine),
    },
  });
  const quantity = useController({ control, name: 'quantity' });
  const collection = useController({ control, name: 'collectionId' }).field;
  const { submitInput, mutation } = useRecordSave({
    hasUnsavedChanges: formState.isDirty,
    refusedOperationId,
    saveInput: (fields: BottleFields) => saveBottle(userId, wine, fields, original),
    onSaved: (_result, fields) => {
      showToast(
        original
          ? 'Changes saved'
          : `Added ${formatCount(fields.quantity, 'bottle')} to your cellar`,
      );
      navigation.goBack();
    },
  });

  return (
    <Screen
      kind="form"
      title={title}
      footer={<SubmitButton label="Save" mutation={mutation} onPress={handleSubmit(submitInput)} />}
    >
      <RecordHeading userId={userId} wine={wine} />
      <Column gap="lg">
        <QuantityField
          ref={quantity.field.ref}
          label="Number of bottles"
          value={quantity.field.value}
          maxQuantity={MAX_QUANTITY}
          error={quantity.fieldState.error?.message}
          onChange={quantity.field.onChange}
        />
        <FormTextField control={control} {...VINTAGE_FIELD} />
        <PillGroup
          label="Collection"
          options={collections.map(({ id, name }) => ({ value: id, label: name }))}
          value={collection.value}
          onChange={collection.onChange}
        />
        {areDetailsShown ? (
          <BottleDetailFields control={control} />
        ) : (
          <MenuGroup>
            <MenuRow
              icon="options-outline"
              label="More details"
              detail="Location, price, when to drink, size, note"
              onPress={() => setAreDetailsShown(true)}
            />
          </MenuGroup>
        )}
      </Column>
    </Screen>
  );
}
