import type { User } from '@corklight/core/account';
import { MemberGate } from '../components/account/MemberGate';
import { SuspensionNotice } from '../components/account/SuspensionNotice';
import { QueryView } from '../components/common/QueryView';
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
  if (query.data) {
    return <ReviewEditor member={member} wineId={wineId} {...query.data} />;
  }
  return (
    <Screen kind="form" title="Review">
      <QueryView query={query} skeleton={<SkeletonRows rowCount={3} />}>
        {() => null}
      </QueryView>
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
