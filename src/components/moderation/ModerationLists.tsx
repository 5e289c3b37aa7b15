import {
  REPORT_REASON_LABELS,
  type ModeratedReview,
  type ReportedItem,
} from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import {
  useDismissReports,
  useHiddenReviews,
  useReportedItems,
  useSetReviewHidden,
  useSuspendAuthor,
} from '../../hooks/useModeration';
import { confirmAction } from '../../stores/dialog';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Divider } from '../common/Divider';
import { EmptyState } from '../common/EmptyState';
import { Icon } from '../common/Icon';
import { IconNote } from '../common/IconNote';
import { Card, Row } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { SkeletonCards } from '../common/Skeleton';
import { ReviewItem } from '../reviews/ReviewItem';

function VisibilityButton({ review }: { review: ModeratedReview }) {
  const { mutate, isPending } = useSetReviewHidden(review.id, !review.hidden);
  return (
    <Button
      label={review.hidden ? 'Unhide' : 'Hide'}
      variant="secondary"
      isFlexible
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

function SuspendButton({ review }: { review: ModeratedReview }) {
  const { mutate, isPending } = useSuspendAuthor(review);

  async function confirmSuspension(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: `Suspend ${review.authorName}?`,
      message:
        'All their reviews are hidden. They can’t review, report or take partner perks until a moderator reinstates them.',
      confirmLabel: 'Suspend',
      isDestructive: true,
    });
    if (isConfirmed) {
      mutate();
    }
  }

  if (review.authorName === null) {
    return null;
  }
  return (
    <Button
      label="Suspend author"
      variant="plainDanger"
      isFlexible
      isLoading={isPending}
      onPress={confirmSuspension}
    />
  );
}

/** The actions on a review. `children` are further buttons, which come first. */
function ReviewActions({ review, children }: { review: ModeratedReview; children?: ReactNode }) {
  // A visible review keeps its buttons, so that a moderator can repeat an interrupted suspension.
  if (review.hidden && review.isAuthorSuspended) {
    return (
      <>
        <IconNote icon="ban-outline" text="Its author is suspended" />
        {children && <Row>{children}</Row>}
      </>
    );
  }
  return (
    <Row isWrapping>
      {children}
      <VisibilityButton review={review} />
      <SuspendButton review={review} />
    </Row>
  );
}

function ReportCard({ item }: { item: ReportedItem }) {
  const { review, replyText, reasons, reportCount } = item;
  const dismissal = useDismissReports(item);
  const reasonText = reasons.map(reason => REPORT_REASON_LABELS[reason]).join(', ');
  const dismissButton = (
    <Button
      label={review?.hidden ? 'Keep hidden' : 'Dismiss'}
      variant="secondary"
      isFlexible
      isLoading={dismissal.isPending}
      onPress={dismissal.mutate}
    />
  );
  const decision = (
    <>
      <Divider />
      <Row gap="md">
        <Icon name="flag" color="warning" />
        <AppText variant="label">
          {formatCount(reportCount, 'report')}: {reasonText}
        </AppText>
      </Row>
      {review ? (
        <ReviewActions review={review}>{dismissButton}</ReviewActions>
      ) : (
        <Row>{dismissButton}</Row>
      )}
    </>
  );
  return review ? (
    <ReviewItem review={review}>
      <IconNote icon="wine-outline" text={review.wineTitle} />
      {decision}
    </ReviewItem>
  ) : (
    <Card role="article" style={styles.card}>
      <AppText variant="strong">Sommelier reply</AppText>
      <AppText>{replyText}</AppText>
      {decision}
    </Card>
  );
}

export function ReportList({ userId }: { userId: string }) {
  return (
    <QueryList
      query={useReportedItems(userId)}
      skeleton={<SkeletonCards />}
      // The key keeps a recycled row from showing another report's pending action.
      renderItem={item => <ReportCard key={item.id} item={item} />}
      emptyState={
        <EmptyState
          scene="success"
          title="All clear"
          hint="Reviews and sommelier replies that members report appear here."
        />
      }
    />
  );
}

export function HiddenReviewList({ userId }: { userId: string }) {
  return (
    <QueryList
      query={useHiddenReviews(userId)}
      skeleton={<SkeletonCards />}
      emptyState={
        <EmptyState
          icon="eye-off"
          title="Nothing is hidden"
          hint="A review that you hide waits here, in case you change your mind."
        />
      }
      renderItem={review => (
        <ReviewItem review={review}>
          <IconNote icon="wine-outline" text={review.wineTitle} />
          <ReviewActions key={review.id} review={review} />
        </ReviewItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
