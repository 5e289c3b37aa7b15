import type { AssessedEntry, EntryAdvice } from '@corklight/core/list_scans/assessEntries';
import { describeDishFit } from '@corklight/core/list_scans/describeEntry';
import { useIsNarrowWindow } from '../../hooks/useIsNarrowWindow';
import { fitColors } from '../../theme/colors';
import { VerdictBadge } from '../advice/VerdictBadge';
import { Badge } from '../common/Badge';
import { StylePicture } from '../styles/StylePicture';
import { WinePicture } from '../wine/WinePicture';

/** Renders nothing in a narrow window, where a name needs the card's whole width. */
export function EntryPicture({ entry, advice, width }: AssessedEntry & { width: number }) {
  const isNarrow = useIsNarrowWindow();
  if (!advice || isNarrow) {
    return null;
  }
  return entry.wine ? (
    <WinePicture wine={entry.wine} width={width} height={(width * 4) / 3} />
  ) : (
    <StylePicture wineStyle={advice.style} width={width} />
  );
}

/** For a wrapping Row. */
export function DishBadges({ dishFits }: Pick<EntryAdvice, 'dishFits'>) {
  return dishFits.map(dishFit => (
    <Badge
      key={dishFit.dishName}
      label={describeDishFit(dishFit)}
      color={fitColors[dishFit.grade].foreground}
    />
  ));
}

/** The verdict and the fit with each dish, for a wrapping Row. */
export function AdviceBadges({ advice }: { advice: EntryAdvice }) {
  return (
    <>
      {advice.verdict && <VerdictBadge verdict={advice.verdict} />}
      <DishBadges dishFits={advice.dishFits} />
    </>
  );
}

/** The words of AdviceBadges, for a card's accessible name. */
export function listAdviceLabels({ verdict, dishFits }: EntryAdvice): string[] {
  return [...(verdict ? [verdict.title] : []), ...dishFits.map(describeDishFit)];
}
