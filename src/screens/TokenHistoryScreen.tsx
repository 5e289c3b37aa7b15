import type { User } from '@corklight/core/account';
import { tokenEventSchema, type TokenEvent } from '@corklight/core/rewards';
import { useNavigation } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { QueryList } from '../components/common/QueryList';
import { Screen } from '../components/common/Screen';
import { SkeletonRows } from '../components/common/Skeleton';
import { BalanceHero } from '../components/rewards/BalanceHero';
import { TokenEventRow } from '../components/rewards/TokenEventRow';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useHistory } from '../hooks/useHistory';
import { useRewards } from '../hooks/useRewards';

function TokenHistory({ member }: { member: User }) {
  const navigation = useNavigation();
  const historyQuery = useHistory('tokenEvents', tokenEventSchema, member.id);
  const redemptions = useRewards(member.id).data?.redemptions;
  const hasEvents = Boolean(historyQuery.data?.length);
  const openRewards = () => navigation.navigate('Rewards', undefined, { pop: true });
  useAccountRefresh(member.id);

  /** An event stores the title of its time, and a redemption has a renamed feature's current one. */
  function getTitle({ refId, title }: TokenEvent): string {
    return redemptions?.find(({ id }) => id === refId)?.title ?? title;
  }

  return (
    <Screen
      title="Token history"
      isScrollable={false}
      footer={hasEvents && <Button label="See rewards" onPress={openRewards} />}
    >
      <QueryList
        query={historyQuery}
        skeleton={<SkeletonRows hasPictures={false} />}
        header={hasEvents ? <BalanceHero tokenBalance={member.tokenBalance} hasMascot /> : null}
        hasDividers
        renderItem={event => <TokenEventRow event={{ ...event, title: getTitle(event) }} />}
        emptyState={
          <EmptyState
            scene="rewards"
            title="No tokens yet"
            hint="Scan a bottle, log a tasting or write a review to earn your first."
            actions={[{ label: 'Find a wine', onPress: () => navigation.navigate('Search') }]}
          />
        }
      />
    </Screen>
  );
}

export function TokenHistoryScreen() {
  return (
    <MemberGate title="Token history" purpose="earn tokens">
      {member => <TokenHistory member={member} />}
    </MemberGate>
  );
}
