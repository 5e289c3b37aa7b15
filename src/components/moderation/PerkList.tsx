import type { Perk } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useAllPerks } from '../../hooks/useModeration';
import { joinDetails } from '../../utils/joinDetails';
import { MenuRow } from '../common/MenuRow';
import { QueryList } from '../common/QueryList';
import { getPerkIcon } from '../rewards/featureScreens';

function describePerk({ active, cost, stock }: Perk): string {
  return joinDetails(
    !active && 'Switched off',
    formatCount(cost, 'token'),
    stock === null ? 'Premium feature' : `${formatCount(stock, 'code')} left`,
  );
}

export function PerkList({ userId }: { userId: string }) {
  const navigation = useNavigation();
  return (
    <QueryList
      query={useAllPerks(userId)}
      renderItem={perk => (
        <MenuRow
          label={perk.title}
          detail={describePerk(perk)}
          icon={perk.active ? getPerkIcon(perk) : 'pause-circle-outline'}
          onPress={() => navigation.navigate('PerkForm', { perkId: perk.id })}
        />
      )}
      emptyState={null}
    />
  );
}
