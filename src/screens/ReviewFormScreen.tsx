import type { User } from '@corklight/core/account';
import { MemberGate } from '../components/account/MemberGate';
import { SuspensionNotice } from '../components/account/SuspensionNotice';
import { Screen } from '../components/common/Screen';
import { SkeletonRows } from '../components/common/Skeleton';
import { ReviewEditor } from '../components/reviews/ReviewEditor';
import { useOwnReview } from '../hooks/useReviews';
import type { ScreenProps } from '../navigation/routes';

function ReviewLoader({ member, wineId }: { member: User; wineId: string }) {
  const query = useOwnReview(member.id, wineId);
  if (member.isSuspended) {
    return (
      <Screen kind="form" title="Review">
        <SuspensionNotice />
      </Screen>
    );
  }
  // If the request fails, the member can still write. The server refuses a second review.
  if (query.data || query.isFetchedAfterMount) {
    const { review = null, canEarnTokens = false } = query.data ?? {};
    return (
      <ReviewEditor member={member} wineId={wineId} review={review} canEarnTokens={canEarnTokens} />
    );
  }
  return (
    <Screen kind="form" title="Review">
      <SkeletonRows rowCount={3} />
    </Screen>
  );
}

export function ReviewFormScreen({ route }: ScreenProps<'ReviewForm'>) {
  return (
    <MemberGate kind="form" title="Review" purpose="write reviews">
      {member => <ReviewLoader member={member} wineId={route.params.wineId} />}
    </MemberGate>
  );
}
