import {
  createPrivateWineFormSchema,
  toPrivateWineFormValues,
  type PrivateWineFormValues,
} from '@corklight/core/cellar/privateWineForm';
import {
  privateWineFieldsSchema,
  summarizePrivateWine,
  type PrivateWineFields,
} from '@corklight/core/privateWine';
import { formatVintage } from '@corklight/core/vintage';
import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { useForm, type FieldErrors } from 'react-hook-form';
import { RecordHeading } from '../components/cellar/RecordHeading';
import { IconNote } from '../components/common/IconNote';
import { Screen } from '../components/common/Screen';
import { SubmitButton } from '../components/common/SubmitButton';
import { DeleteWineRow } from '../components/private_wine/DeleteWineRow';
import { NewWinePhoto } from '../components/private_wine/NewWinePhoto';
import { PrivateWineEditor } from '../components/private_wine/PrivateWineEditor';
import type { CompressedPhoto } from '../device/types';
import { useEditedRecord, useRecordSave } from '../hooks/useRecordForm';
import { useRelink } from '../hooks/useRelink';
import { useRequireMember } from '../hooks/useRequireMember';
import type { ScreenProps, StackParams } from '../navigation/routes';
import { saveRecord } from '../stores/cellar/edits';
import { savePrivateWine } from '../stores/cellar/privateWines';
import { saveWinePhoto } from '../stores/cellar/winePhotos';
import { showToast } from '../stores/toast';

interface WineEdit {
  userId: string;
  fields: PrivateWineFields;
}

function createInitialValues(params: StackParams['PrivateWineForm']): PrivateWineFormValues {
  const { name = '', wineryName = '', vintage = '', type = null, abv } = params;
  return { name, wineryName, vintage, type, abv: String(abv ?? ''), taste: null };
}

/** The type pills cannot take focus, so their inline error can be off screen. */
function showWineTypeError({ type }: FieldErrors<PrivateWineFormValues>): void {
  if (type?.message) {
    showToast(type.message, { kind: 'error' });
  }
}

export function PrivateWineFormScreen({ navigation, route }: ScreenProps<'PrivateWineForm'>) {
  const { wineId: recordId, refusedOperationId, labelText, next, collectionId } = route.params;
  const { relinkTarget } = route.params;
  const relinkRecord = useRelink(relinkTarget);
  const [photo, setPhoto] = useState<CompressedPhoto | null>(null);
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

  async function saveWine({ userId, fields }: WineEdit): Promise<string> {
    if (original) {
      return saveRecord('privateWines', { userId, fields, original });
    }
    const wine = await savePrivateWine(userId, fields);
    if (photo) {
      await saveWinePhoto(userId, wine, photo);
    }
    await relinkRecord(wine);
    return wine.id;
  }

  function openNextScreen(wineId: string, { fields }: WineEdit): void {
    if (next) {
      // The member's existing wine can have another vintage than the typed one.
      const vintage = formatVintage(fields);
      navigation.dispatch(StackActions.replace(next, { wineId, vintage, collectionId }));
    } else if (original || relinkTarget) {
      navigation.goBack();
    } else {
      navigation.replace('Wine', { wineId });
    }
  }

  const { submitInput, mutation, markSaved } = useRecordSave({
    hasUnsavedChanges: formState.isDirty || photo !== null,
    refusedOperationId,
    saveInput: saveWine,
    onSaved: openNextScreen,
  });
  const submitForm = handleSubmit(
    fields => requireMember('save this wine', member => submitInput({ userId: member.id, fields })),
    showWineTypeError,
  );

  function leaveDeletedWine(): void {
    markSaved();
    showToast('Wine deleted');
    navigation.popToTop();
  }

  return (
    <Screen
      kind="form"
      title={original ? 'Edit your wine' : 'Add a wine'}
      footer={
        <SubmitButton
          label={next ? 'Save and continue' : 'Save wine'}
          mutation={mutation}
          onPress={submitForm}
        />
      }
    >
      {original ? (
        <RecordHeading userId={original.userId} wine={summarizePrivateWine(original)} />
      ) : (
        <NewWinePhoto photo={photo} onChange={setPhoto} />
      )}
      <PrivateWineEditor control={control} evidence={evidence} />
      <IconNote icon="lock-closed-outline" text="Only you see the wines that you add." />
      {original && <DeleteWineRow wine={original} onDeleted={leaveDeletedWine} />}
    </Screen>
  );
}
