import type { WineSummary } from '@corklight/core/wine';
import { useNavigation } from '@react-navigation/native';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { WineRow } from './WineRow';

/** A WineRow that shows the member's match and opens Wine detail. */
export function WineLinkRow({ wine, onOpen }: { wine: WineSummary; onOpen?: () => void }) {
  const navigation = useNavigation();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine);
  return (
    <WineRow
      wine={wine}
      matchScore={matchScore}
      verdict={verdict}
      onPress={() => {
        onOpen?.();
        navigation.navigate('Wine', { wineId: wine.id });
      }}
    />
  );
}
