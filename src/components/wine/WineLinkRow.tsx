import type { WineSummary } from '@corklight/core/wine';
import { useOpenWine } from '../../hooks/useOpenWine';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { WineRow } from './WineRow';

interface WineLinkRowProps {
  wine: WineSummary;
  /** Shown in place of the overall average. */
  rating?: { avg: number; count: number };
  onOpen?: () => void;
}

/** A WineRow that shows the member's match and opens Wine detail. */
export function WineLinkRow({ wine, rating, onOpen }: WineLinkRowProps) {
  const openWine = useOpenWine();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine);
  return (
    <WineRow
      wine={rating ? { ...wine, ratingAvg: rating.avg, ratingCount: rating.count } : wine}
      matchScore={matchScore}
      verdict={verdict}
      onPress={() => {
        onOpen?.();
        openWine(wine.id);
      }}
    />
  );
}
