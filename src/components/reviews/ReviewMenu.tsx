import type { PublicReview } from '@corklight/core/reviews';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useBlockAuthor } from '../../hooks/useBlocks';
import { useDeleteReview } from '../../hooks/useReviews';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Column } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { ReportSheet } from '../moderation/ReportSheet';

interface ReviewMenuProps {
  review: PublicReview;
  onClose(): void;
}

function AuthorActions({ review, onClose }: ReviewMenuProps) {
  const navigation = useNavigation();
  const deletion = useDeleteReview(onClose);
  function openForm(): void {
    onClose();
    navigation.navigate('ReviewForm', { wineId: review.wineId });
  }
  return (
    <Column gap="sm">
      <Button label="Edit review" icon="create-outline" variant="secondary" onPress={openForm} />
      <Button
        label="Delete review"
        icon="trash-outline"
        variant="plainDanger"
        isLoading={deletion.isPending}
        onPress={() => deletion.confirmDeletion(review)}
      />
    </Column>
  );
}

function ReaderActions({ review, onClose, onReport }: ReviewMenuProps & { onReport(): void }) {
  const block = useBlockAuthor(review);
  return (
    <Column gap="sm">
      <Button
        label="Report this review"
        icon="flag-outline"
        variant="secondary"
        onPress={onReport}
      />
      {review.authorName !== null && (
        <>
          <Button
            label={`Block ${review.authorName}`}
            icon="ban-outline"
            variant="secondary"
            isLoading={block.isPending}
            onPress={() => block.mutate(undefined, { onSuccess: onClose })}
          />
          <AppText variant="small" isCentered>
            Blocking hides their reviews. They aren’t told.
          </AppText>
        </>
      )}
    </Column>
  );
}

/** The actions that a member has on one review. Open while mounted. */
export function ReviewMenu(props: ReviewMenuProps) {
  const { id, isOwn } = props.review;
  const [isReporting, setIsReporting] = useState(false);
  if (isReporting) {
    return <ReportSheet kind="review" targetId={id} onClose={props.onClose} />;
  }
  return (
    <Sheet title={isOwn ? 'Your review' : 'Something wrong?'} onClose={props.onClose}>
      {isOwn ? (
        <AuthorActions {...props} />
      ) : (
        <ReaderActions {...props} onReport={() => setIsReporting(true)} />
      )}
    </Sheet>
  );
}
