import { ModeratorGate } from '../components/moderation/ModeratorGate';
import { PerkEditor } from '../components/moderation/PerkEditor';
import { useAllPerks } from '../hooks/useModeration';
import type { ScreenProps } from '../navigation/routes';

/** Opened from the perk list, whose query has already loaded the perk. */
function PerkLoader({ userId, perkId }: { userId: string; perkId: string | undefined }) {
  const perks = useAllPerks(userId).data;
  return <PerkEditor perk={perks?.find(perk => perk.id === perkId)} />;
}

export function PerkFormScreen({ route }: ScreenProps<'PerkForm'>) {
  return (
    <ModeratorGate>
      {moderator => <PerkLoader userId={moderator.id} perkId={route.params.perkId} />}
    </ModeratorGate>
  );
}
