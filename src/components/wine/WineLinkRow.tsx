import type { PickRequest } from '@corklight/core/advice/judgePick';
import type { PriceRange } from '@corklight/core/advice/price';
import type { WineSummary } from '@corklight/core/wine';
import { useOpenWine } from '../../hooks/useOpenWine';
import { useMatchScore } from '../../hooks/usePalate';
import { useVerdict } from '../../hooks/useVerdict';
import { WineRow } from './WineRow';

interface WineLinkRowProps {
  wine: WineSummary;
  /** Shown in place of the overall average. */
  rating?: { avg: number; count: number };
  /** What the wine was picked for. */
  request?: PickRequest;
  priceRange?: PriceRange | null;
  onOpen?: () => void;
}

/** A WineRow that shows the member's match and opens Wine detail. */
export function WineLinkRow({
  wine,
  rating,
  request,
  priceRange = request?.priceRange,
  onOpen,
}: WineLinkRowProps) {
  const openWine = useOpenWine();
  const matchScore = useMatchScore(wine);
  const verdict = useVerdict(wine, request);
  return (
    <WineRow
      wine={rating ? { ...wine, ratingAvg: rating.avg, ratingCount: rating.count } : wine}
      matchScore={matchScore}
      verdict={verdict}
      priceRange={priceRange}
      onPress={() => {
        onOpen?.();
        openWine(wine.id);
      }}
    />
  );
}
