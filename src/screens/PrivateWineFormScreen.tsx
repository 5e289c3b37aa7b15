import {
  createPrivateWineFormSchema,
  toPrivateWineFormValues,
  type PrivateWineFormValues,
} from '@corklight/core/cellar/privateWineForm';
import { privateWineFieldsSchema, type PrivateWineFields } from '@corklight/core/privateWine';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useMemo } from 'react';
import { useForm } from 'react-hook-form';
import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { PrivateWineEditor } from '../components/private_wine/PrivateWineEditor';
import { useEditedRecord, useRecordSave } from '../hooks/useRecordForm';
import { useRequireMember } from '../hooks/useRequireMember';
import type { ScreenProps, StackParams } from '../navigation/routes';
import { saveRecord } from '../stores/cellar/edits';

function createInitialValues(params: StackParams['PrivateWineForm']): PrivateWineFormValues {
  const { name = '', wineryName = '', vintage = '', type = null, abv } = params;
  return { name, wineryName, vintage, type, abv: String(abv ?? ''), taste: null };
}

export function PrivateWineFormScreen({ navigation, route }: ScreenProps<'PrivateWineForm'>) {
  const { wineId: recordId, refusedOperationId, labelText, next, collectionId } = route.params;
  const requireMember = useRequireMember();
  const { original, initialFields } = useEditedRecord('privateWines', privateWineFieldsSchema, {
    recordId,
    refusedOperationId,
  });
  const evidence = useMemo(
    () => ({ labelText, savedWine: initialFields }),
    [labelText, initialFields],
  );
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createPrivateWineFormSchema(evidence)),
    defaultValues: initialFields
      ? toPrivateWineFormValues(initialFields)
      : createInitialValues(route.params),
  });

  function openNextScreen(wineId: string): void {
    if (next === 'WineMatch') {
      navigation.popTo('WineMatch', { scannedWineId: wineId }, { merge: true });
    } else if (next) {
      navigation.dispatch(StackActions.replace(next, { wineId, collectionId }));
    } else if (original) {
      navigation.goBack();
    } else {
      navigation.replace('Wine', { wineId });
    }
  }

  const { submitInput, isSaving } = useRecordSave({
    hasUnsavedChanges: formState.isDirty,
    refusedOperationId,
    saveInput: (edit: { userId: string; fields: PrivateWineFields }) =>
      saveRecord('privateWines', { ...edit, original }),
    onSaved: openNextScreen,
  });
  const submitForm = handleSubmit(fields =>
    requireMember('save this wine', member => submitInput({ userId: member.id, fields })),
  );

  return (
    <Screen
      kind="form"
      title={original ? 'Edit your wine' : 'Add your own wine'}
      footer={
        <Button
          label={next ? 'Save and continue' : 'Save wine'}
          isLoading={isSaving}
          onPress={submitForm}
        />
      }
    >
      <PrivateWineEditor control={control} evidence={evidence} />
      <AppText variant="caption">Only you see the wines that you add.</AppText>
    </Screen>
  );
}
