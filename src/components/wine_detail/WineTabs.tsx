import type { PublicReview } from '@corklight/core/reviews';
import type { Tier } from '@corklight/core/tiers';
import { isPrivateWineId, type Wine } from '@corklight/core/wine';
import { useState } from 'react';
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
import { WineHeadline } from './WineHeadline';
import { WineOverview } from './WineOverview';

const TABS = [
  { value: 'overview', label: 'Overview' },
  { value: 'reviews', label: 'Reviews' },
] as const;

/** Both tabs share one list, so that switching between them keeps the scroll position. */
export function WineTabs({ wine }: { wine: Wine }) {
  const requireMember = useRequireMember();
  const [tab, setTab] = useState<(typeof TABS)[number]['value']>('overview');
  const [tier, setTier] = useState<Tier | null>(null);
  const [menuReview, setMenuReview] = useState<PublicReview | null>(null);
  const isOverview = tab === 'overview';
  const reviewQuery = useWineReviews(wine.id, tier, { enabled: !isOverview });
  return (
    <>
      <QueryList
        query={isOverview ? { ...reviewQuery, data: [], hasNextPage: false } : reviewQuery}
        header={
          <Column gap="lg">
            <WineHeadline wine={wine} />
            <VerdictBanner wine={wine} />
            {!isPrivateWineId(wine.id) && (
              <SegmentedControl options={TABS} value={tab} onChange={setTab} />
            )}
            {isOverview ? (
              <WineOverview wine={wine} />
            ) : (
              <TierFilter ratings={wine} tier={tier} onChange={setTier} />
            )}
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
        emptyState={isOverview ? null : <NoReviews wineId={wine.id} tier={tier} />}
      />
      {menuReview && <ReviewMenu review={menuReview} onClose={() => setMenuReview(null)} />}
    </>
  );
}
