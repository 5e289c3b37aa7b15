import type { User } from '@corklight/core/account';
import { MAX_REVIEW_LENGTH, reviewInputSchema, type OwnReviewState } from '@corklight/core/reviews';
import { TOKEN_AMOUNTS } from '@corklight/core/rewards';
import { countCodePoints } from '@corklight/core/text';
import { TIER_LABELS } from '@corklight/core/tiers';
import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useController, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useFormClose } from '../../hooks/useFormClose';
import { useFormDraft } from '../../hooks/useFormDraft';
import { useDeleteReview, useSaveReview } from '../../hooks/useReviews';
import { useWineById } from '../../hooks/useWines';
import { findDraft } from '../../stores/drafts';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { IconButton } from '../common/IconButton';
import { IconNote } from '../common/IconNote';
import { Column, Row } from '../common/Layout';
import { Screen } from '../common/Screen';
import { SubmitButton } from '../common/SubmitButton';
import { DraftNotice } from '../journal/DraftNotice';
import { RatingCard } from '../journal/RatingCard';
import { getWineHeading } from '../wine/wineHeading';
import { WinePicture } from '../wine/WinePicture';
import { HiddenNotice } from './HiddenNotice';

const draftSchema = z.object({ stars: z.number(), text: z.string() });

interface ReviewEditorProps extends OwnReviewState {
  member: User;
  wineId: string;
}

/** Writes a review, or edits the member's existing one. */
export function ReviewEditor({ member, wineId, review, canEarnTokens }: ReviewEditorProps) {
  const navigation = useNavigation();
  const wine = useWineById(wineId).data;
  const form = useForm({
    resolver: zodResolver(reviewInputSchema),
    values: { stars: review?.stars ?? 0, text: review?.text ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const { control, formState, handleSubmit } = form;
  // A draft that was started offline has no recordId, even if the member has a review.
  const hasDraftWithoutRecord = findDraft(member.id, { kind: 'review', wineId }) !== undefined;
  const draft = useFormDraft(form, {
    userId: member.id,
    kind: 'review',
    wineId,
    recordId: hasDraftWithoutRecord ? undefined : review?.id,
    schema: draftSchema,
  });
  const stars = useController({ control, name: 'stars' });
  const textLength = countCodePoints(useWatch({ control, name: 'text' }));
  // keepDirtyValues needs a subscription to dirtyFields.
  const closeForm = useFormClose(Object.values(formState.dirtyFields).some(Boolean), draft);
  const save = useSaveReview(member.id, wineId, review?.id);
  const deletion = useDeleteReview(closeForm);
  const tierLabel = TIER_LABELS[review?.authorTier ?? member.tier];

  return (
    <Screen
      kind="form"
      title={review ? 'Edit review' : 'Write a review'}
      action={
        review && (
          <IconButton
            label="Delete review"
            icon="trash-outline"
            color="errorText"
            disabled={deletion.isPending}
            onPress={() => deletion.confirmDeletion(review)}
          />
        )
      }
      footer={
        <SubmitButton
          label={review ? 'Save changes' : 'Post review'}
          mutation={save}
          validationMessage={stars.fieldState.error?.message}
          isDisabled={deletion.isPending}
          onPress={handleSubmit(input => save.mutate(input, { onSuccess: closeForm }))}
        />
      }
    >
      <Column gap="lg">
        {wine && (
          <Row gap="md">
            <WinePicture wine={wine} width={52} height={68} />
            <AppText variant="strong">{getWineHeading(wine).title}</AppText>
          </Row>
        )}
        {review && !review.hidden && (
          <AppText variant="small">
            You’ve already reviewed this wine. You can edit it here.
          </AppText>
        )}
        {review?.hidden && <HiddenNotice review={review} />}
        <DraftNotice draft={draft} />
        <RatingCard value={stars.field.value} onChange={stars.field.onChange} />
      </Column>
      <FormTextField
        control={control}
        name="text"
        label="Your review"
        placeholder="What did it taste like? What did you eat with it? Everyday words are best."
        counterText={`${textLength.toLocaleString('en-US')} / ${MAX_REVIEW_LENGTH.toLocaleString('en-US')}`}
        multiline
      />
      <Column gap="sm">
        {canEarnTokens && (
          <IconNote icon="sparkles" text={`This review earns ${TOKEN_AMOUNTS.review} tokens.`} />
        )}
        <IconNote
          icon="people-outline"
          text={`Shown publicly as ${member.displayName} (${tierLabel}).`}
        />
        <Button
          label="Community rules"
          variant="plain"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </Column>
    </Screen>
  );
}
