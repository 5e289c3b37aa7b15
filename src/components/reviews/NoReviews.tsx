import type { Tier } from '@corklight/core/tiers';
import { useNavigation } from '@react-navigation/native';
import { useRequireMember } from '../../hooks/useRequireMember';
import { EmptyCard } from '../common/EmptyCard';

export function NoReviews({ wineId, tier }: { wineId: string; tier: Tier | null }) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  if (tier) {
    return (
      <EmptyCard
        scene="reviews"
        title={`No ${tier} reviews to show`}
        hint="Choose All to see what the other tiers think."
      />
    );
  }
  const openForm = () => navigation.navigate('ReviewForm', { wineId });
  return (
    <EmptyCard
      scene="reviews"
      title="No reviews to show yet"
      hint="Tried it? A sentence in your own words helps the next person choose."
      actions={[
        {
          label: 'Write one',
          onPress: () => requireMember('write reviews', openForm),
        },
      ]}
    />
  );
}
