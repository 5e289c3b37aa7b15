import type { WineSummary } from '@corklight/core/wine';
import { useOpenWine } from '../../hooks/useOpenWine';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { WineRow } from './WineRow';

/** A WineRow that shows the member's match and opens Wine detail. */
export function WineLinkRow({ wine, onOpen }: { wine: WineSummary; onOpen?: () => void }) {
  const openWine = useOpenWine();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine);
  return (
    <WineRow
      wine={wine}
      matchScore={matchScore}
      verdict={verdict}
      onPress={() => {
        onOpen?.();
        openWine(wine.id);
      }}
    />
  );
}
