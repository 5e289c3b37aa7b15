import { MAX_DISLIKED_RATING } from '@corklight/core/advice/dislikeReasons';
import {
  createTastingFormSchema,
  tastingFormValuesSchema,
  toTastingFormValues,
} from '@corklight/core/cellar/forms';
import { tastingFieldsSchema, type TastingFields } from '@corklight/core/cellar/records';
import { pickTaste } from '@corklight/core/taste';
import { formatVintage } from '@corklight/core/vintage';
import type { WineSummary } from '@corklight/core/wine';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useEditedRecord, useRecordSave } from '../../hooks/useRecordForm';
import { useTastingLesson } from '../../hooks/useTastingLesson';
import type { StackParams } from '../../navigation/routes';
import { saveRecord } from '../../stores/cellar/edits';
import { showToast } from '../../stores/toast';
import { getToday } from '../../utils/calendarDates';
import { DateField } from '../cellar/DateField';
import { RecordHeading } from '../cellar/RecordHeading';
import { VINTAGE_FIELD } from '../cellar/vintageField';
import { FormTextField } from '../common/FormTextField';
import { Column } from '../common/Layout';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { SubmitButton } from '../common/SubmitButton';
import { DraftNotice } from './DraftNotice';
import { RatingCard } from './RatingCard';
import { TasteSliders } from './TasteSliders';
import { DislikeReasonChips, FlavorChips } from './TastingChips';

interface TastingFormProps {
  title: string;
  userId: string;
  wine: WineSummary;
  params: StackParams['TastingForm'];
}

export function TastingForm({ title, userId, wine, params }: TastingFormProps) {
  const navigation = useNavigation();
  const { tastingId: recordId, refusedOperationId } = params;
  const { original, initialFields } = useEditedRecord('tastings', tastingFieldsSchema, {
    recordId,
    refusedOperationId,
  });
  const form = useForm({
    resolver: zodResolver(createTastingFormSchema(wine, { today: getToday(), original })),
    defaultValues: initialFields
      ? toTastingFormValues(initialFields)
      : {
          rating: 0,
          dislikeReason: null,
          flavors: [],
          taste: pickTaste(wine),
          vintage: params.vintage ?? formatVintage(wine),
          notes: '',
          tastedOn: getToday(),
        },
  });
  const { control, formState, handleSubmit } = form;
  const draft = useFormDraft(form, {
    userId,
    kind: 'tasting',
    wineId: wine.id,
    recordId,
    wine,
    schema: tastingFormValuesSchema,
  });
  // Saving adds a tasting of the style, which would advance the lesson.
  const [lesson] = useState(useTastingLesson(wine));
  const dislikeReason = useController({ control, name: 'dislikeReason' }).field;
  const flavors = useController({ control, name: 'flavors' }).field;
  const rating = useController({ control, name: 'rating' });
  const taste = useController({ control, name: 'taste' }).field;
  const tastedOn = useController({ control, name: 'tastedOn' });
  const { submitInput, mutation } = useRecordSave({
    hasUnsavedChanges: formState.isDirty,
    draft,
    refusedOperationId,
    saveInput: (fields: TastingFields) =>
      saveRecord('tastings', { userId, original, fields, wine }),
    onSaved: () => {
      const openStyle = () => navigation.navigate('Style', { styleId: lesson.styleId });
      const lessonOptions = {
        detail: `${lesson.title}: ${lesson.text}`,
        actions: [{ label: 'Learn more', onPress: openStyle }],
      };
      showToast('Saved to your journal', original ? {} : lessonOptions);
      navigation.goBack();
    },
  });

  return (
    <Screen
      kind="form"
      title={title}
      footer={
        <SubmitButton
          label="Save"
          mutation={mutation}
          validationMessage={rating.fieldState.error?.message}
          onPress={handleSubmit(submitInput)}
        />
      }
    >
      <RecordHeading userId={userId} wine={wine} />
      <DraftNotice draft={draft} />
      <RatingCard value={rating.field.value} onChange={rating.field.onChange}>
        {rating.field.value > 0 && rating.field.value <= MAX_DISLIKED_RATING && (
          <DislikeReasonChips value={dislikeReason.value} onChange={dislikeReason.onChange} />
        )}
      </RatingCard>
      <Section title="Notice any of these?" subtitle="Optional. There are no wrong answers.">
        <FlavorChips wine={wine} value={flavors.value} onChange={flavors.onChange} />
      </Section>
      <FormTextField
        control={control}
        name="notes"
        label="Notes"
        placeholder="What you ate, who you were with, what it reminded you of"
        hint="Only you see your journal."
        multiline
      />
      <Section
        title="How did it taste?"
        subtitle={
          initialFields
            ? undefined
            : 'Set to this wine’s usual taste. Move any that felt different.'
        }
      >
        <TasteSliders taste={taste.value} onChange={taste.onChange} />
      </Section>
      <Column gap="lg">
        <DateField
          label="Tasted on"
          value={tastedOn.field.value}
          error={tastedOn.fieldState.error?.message}
          onChange={tastedOn.field.onChange}
        />
        <FormTextField control={control} {...VINTAGE_FIELD} />
      </Column>
    </Screen>
  );
}
