import type { PublicReview } from '@corklight/core/reviews';
import type { Tier } from '@corklight/core/tiers';
import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useState } from 'react';
import { useOwnRecord } from '../../hooks/useMemberHistory';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useWineReviews } from '../../hooks/useReviews';
import { VerdictBanner } from '../advice/VerdictBanner';
import { Column } from '../common/Layout';
import { QueryList } from '../common/QueryList';
import { SegmentedControl } from '../common/SegmentedControl';
import { HiddenNotice } from '../reviews/HiddenNotice';
import { NoReviews } from '../reviews/NoReviews';
import { ReviewItem } from '../reviews/ReviewItem';
import { ReviewMenu } from '../reviews/ReviewMenu';
import { TierFilter } from '../reviews/TierFilter';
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
export function WineTabs({ wine }: { wine: Wine }) {
  const requireMember = useRequireMember();
  const record = useOwnRecord(wine.id);
  const [chosenTab, setChosenTab] = useState<Tab | null>(null);
  const [tier, setTier] = useState<Tier | null>(null);
  const [menuReview, setMenuReview] = useState<PublicReview | null>(null);
  const isAvailable = {
    record: record !== null,
    overview: true,
    reviews: !isPrivateWineId(wine.id),
  };
  const tabs = TABS.filter(({ value }) => isAvailable[value]);
  const tab = chosenTab && isAvailable[chosenTab] ? chosenTab : tabs[0].value;
  const isReviewTab = tab === 'reviews';
  const reviewQuery = useWineReviews(wine.id, tier, { enabled: isReviewTab });
  return (
    <>
      <QueryList
        query={isReviewTab ? reviewQuery : { ...reviewQuery, data: [], hasNextPage: false }}
        header={
          <Column gap="lg">
            <WineHeadline wine={wine} />
            <VerdictBanner wine={wine} />
            {tabs.length > 1 && (
              <SegmentedControl options={tabs} value={tab} onChange={setChosenTab} />
            )}
            {tab === 'record' && record && <OwnRecordTab record={record} />}
            {tab === 'overview' && <WineOverview wine={wine} />}
            {isReviewTab && <TierFilter ratings={wine} tier={tier} onChange={setTier} />}
          </Column>
        }
        renderItem={review => (
          <ReviewItem
            review={review}
            onOpenMenu={() => requireMember('report a review', () => setMenuReview(review))}
          >
            {review.hidden && <HiddenNotice />}
          </ReviewItem>
        )}
        emptyState={isReviewTab ? <NoReviews wineId={wine.id} tier={tier} /> : null}
      />
      {menuReview && <ReviewMenu review={menuReview} onClose={() => setMenuReview(null)} />}
    </>
  );
}
