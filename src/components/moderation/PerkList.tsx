import type { Perk } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { useNavigation } from '@react-navigation/native';
import { useAllPerks } from '../../hooks/useModeration';
import { joinDetails } from '../../utils/joinDetails';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { QueryView } from '../common/QueryView';
import { ScrollContent } from '../common/Screen';
import { SkeletonRows } from '../common/Skeleton';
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
    <ScrollContent>
      <QueryView query={useAllPerks(userId)} skeleton={<SkeletonRows hasPictures={false} />}>
        {perks => (
          <MenuGroup>
            <MenuRow
              label="New partner perk"
              icon="add-circle-outline"
              onPress={() => navigation.navigate('PerkForm', {})}
            />
            {perks.map(perk => (
              <MenuRow
                key={perk.id}
                label={perk.title}
                detail={describePerk(perk)}
                icon={perk.active ? getPerkIcon(perk) : 'pause-circle-outline'}
                onPress={() => navigation.navigate('PerkForm', { perkId: perk.id })}
              />
            ))}
          </MenuGroup>
        )}
      </QueryView>
    </ScrollContent>
  );
}
