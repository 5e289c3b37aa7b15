import {
  REPORT_REASON_LABELS,
  type ModeratedReview,
  type ReportedItem,
} from '@corklight/core/moderation';
import { formatCount } from '@corklight/core/text';
import { StyleSheet } from 'react-native';
import {
  useDismissReports,
  useHiddenReviews,
  useReportedItems,
  useSetReviewHidden,
} from '../../hooks/useModeration';
import { spacing } from '../../theme/scales';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { Card, Row } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { ReviewItem } from '../reviews/ReviewItem';
import { IconNote } from '../common/IconNote';

function VisibilityButton({ review }: { review: ModeratedReview }) {
  const { mutate, isPending } = useSetReviewHidden(review.id, !review.hidden);
  return (
    <Button
      label={review.hidden ? 'Unhide' : 'Hide'}
      variant={review.hidden ? 'secondary' : 'danger'}
      isFlexible
      isLoading={isPending}
      onPress={mutate}
    />
  );
}

function ReportCard({ item }: { item: ReportedItem }) {
  const { review, replyText, reasons, reportCount } = item;
  const dismissal = useDismissReports(item);
  const reasonText = reasons.map(reason => REPORT_REASON_LABELS[reason]).join(', ');
  const decision = (
    <>
      <IconNote icon="flag-outline" text={`${formatCount(reportCount, 'report')}: ${reasonText}`} />
      <Row>
        <Button
          label="Dismiss"
          variant="secondary"
          isFlexible
          isLoading={dismissal.isPending}
          onPress={dismissal.mutate}
        />
        {review && <VisibilityButton review={review} />}
      </Row>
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
          <Row>
            <VisibilityButton key={review.id} review={review} />
          </Row>
        </ReviewItem>
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { marginTop: spacing.md },
});
