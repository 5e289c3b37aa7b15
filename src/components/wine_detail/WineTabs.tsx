import type { PublicReview } from '@corklight/core/reviews';
import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { useOwnRecord } from '../../hooks/useMemberHistory';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useWineReviews, type ReviewSelection } from '../../hooks/useReviews';
import { spacing } from '../../theme/scales';
import { RetryNote } from '../advice/RetryNote';
import { VerdictBanner } from '../advice/VerdictBanner';
import { Column } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { SegmentedControl } from '../common/SegmentedControl';
import { HiddenNotice } from '../reviews/HiddenNotice';
import { NoReviews } from '../reviews/NoReviews';
import { ReviewItem } from '../reviews/ReviewItem';
import { ReviewListHeader } from '../reviews/ReviewListHeader';
import { ReviewMenu } from '../reviews/ReviewMenu';
import { ComparisonPills } from '../scan/comparison/ComparisonPills';
import { OwnRecordTab } from './OwnRecordTab';
import { WineHeadline } from './WineHeadline';
import { WineOverview } from './WineOverview';

const TABS = [
  { value: 'record', label: 'Yours' },
  { value: 'overview', label: 'Overview' },
  { value: 'reviews', label: 'Reviews' },
] as const;
type Tab = (typeof TABS)[number]['value'];

/** The tabs share one list, so that switching between them keeps the scroll position. */
export function WineTabs({ wine, scanId }: { wine: Wine; scanId?: string }) {
  const requireMember = useRequireMember();
  const record = useOwnRecord(wine.id);
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const [selection, setSelection] = useState<ReviewSelection>({ tier: null, order: 'newest' });
  const [menuReview, setMenuReview] = useState<PublicReview | null>(null);
  const isAvailable = {
    record: record !== null,
    overview: true,
    reviews: !isPrivateWineId(wine.id),
  };
  const tabs = TABS.filter(({ value }) => isAvailable[value]);
  const tab = chosenTab && isAvailable[chosenTab] ? chosenTab : tabs[0].value;
  const isReviewTab = tab === 'reviews';
  const reviewQuery = useWineReviews(wine.id, selection, { enabled: isReviewTab });
  return (
    <>
      <QueryList
        query={isReviewTab ? reviewQuery : { ...reviewQuery, data: [], hasNextPage: false }}
        header={
          <Column gap="lg" style={styles.header}>
            <WineHeadline wine={wine} />
            <VerdictBanner wine={wine} />
            {scanId ? <ComparisonPills scanId={scanId} /> : null}
            {tabs.length > 1 && (
              <SegmentedControl options={tabs} value={tab} onChange={setChosenTab} />
            )}
            {tab === 'record' && record && <OwnRecordTab record={record} />}
            {tab === 'overview' && <WineOverview wine={wine} />}
            {isReviewTab && (
              <ReviewListHeader
                ratings={reviewQuery.firstPage?.ratings ?? wine}
                blockedCount={reviewQuery.firstPage?.blockedCount ?? 0}
                selection={selection}
                onChange={setSelection}
              />
            )}
          </Column>
        }
        renderItem={review => (
          <ReviewItem
            review={review}
            onOpenMenu={() => requireMember('report a review', () => setMenuReview(review))}
          >
            {review.hidden && <HiddenNotice review={review} />}
          </ReviewItem>
        )}
        ErrorComponent={RetryNote}
        emptyState={isReviewTab ? <NoReviews wineId={wine.id} tier={selection.tier} /> : null}
      />
      {/* A sign-in reloads the list, which then tells whether the review is the member's own. */}
      {menuReview && reviewQuery.data && (
        <ReviewMenu
          review={reviewQuery.data.find(({ id }) => id === menuReview.id) ?? menuReview}
          onClose={() => setMenuReview(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
});
