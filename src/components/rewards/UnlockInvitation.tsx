import type { PremiumFeature } from '@corklight/core/account';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useRewards } from '../../hooks/useRewards';
import { useMember } from '../../stores/account';
import { EmptyState } from '../common/EmptyState';

export function UnlockInvitation({ feature, title }: { feature: PremiumFeature; title: string }) {
  const navigation = useNavigation();
  const perk = useRewards(useMember()?.id).data?.perks.find(({ id }) => id === feature);
  return (
    <EmptyState
      scene="rewards"
      title={title}
      hint={
        perk
          ? `${perk.description} Unlock it for ${formatCount(perk.cost, 'token')}.`
          : 'Scans, tastings and reviews earn the tokens that unlock this feature.'
      }
      actions={[{ label: 'Open Rewards', onPress: () => navigation.navigate('Rewards') }]}
    />
  );
}
