import type { User } from '@corklight/core/account';
import { useNavigation } from '@react-navigation/native';
import { MemberGate } from '../components/account/MemberGate';
import { IconButton } from '../components/common/IconButton';
import { QueryView } from '../components/common/QueryView';
import { Screen } from '../components/common/Screen';
import { SkeletonCards } from '../components/common/Skeleton';
import { BalanceHero } from '../components/rewards/BalanceHero';
import { RewardSections } from '../components/rewards/RewardSections';
import { useAccountRefresh } from '../hooks/useAccountRefresh';
import { useRewards } from '../hooks/useRewards';

function MemberRewards({ member }: { member: User }) {
  const navigation = useNavigation();
  const rewardsQuery = useRewards(member.id);
  useAccountRefresh(member.id);
  return (
    <Screen
      title="Rewards"
      action={
        <IconButton
          label="Token history"
          icon="time-outline"
          onPress={() => navigation.navigate('TokenHistory', undefined, { pop: true })}
        />
      }
    >
      <BalanceHero
        tokenBalance={member.tokenBalance}
        hasMascot={!rewardsQuery.isLoadingError && !member.isSuspended}
      />
      <QueryView query={rewardsQuery} skeleton={<SkeletonCards />}>
        {rewards => <RewardSections member={member} {...rewards} />}
      </QueryView>
    </Screen>
  );
}

export function RewardsScreen() {
  return (
    <MemberGate title="Rewards" purpose="earn rewards">
      {member => <MemberRewards member={member} />}
    </MemberGate>
  );
}
