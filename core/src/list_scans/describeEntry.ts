import { describeFlavors } from '../knowledge/describeFlavors';
import { describeStyle } from '../knowledge/describeWine';
import { calculateMatchScore, type Taste } from '../taste';
import { writeVerdict } from '../verdict';
import type { WineSummary } from '../wine';
import type { ListEntry } from './listScan';

function describePairingFit(pairingFit: number | null): string {
  if (pairingFit === null) {
    return '';
  }
  if (pairingFit >= 80) {
    return 'Great with your meal.';
  }
  return pairingFit >= 55 ? 'Works with your meal.' : 'Less suited to your meal.';
}

/** Why a matched entry ranks high: its flavors, its fit with the palate, and with the meal. */
export function writeEntryReason(
  wine: WineSummary,
  palate: Taste,
  pairingFit: number | null,
): string {
  return [
    describeFlavors(wine),
    describePairingFit(pairingFit),
    writeVerdict(palate, wine, 'your usual taste'),
  ]
    .filter(Boolean)
    .join(' ');
}

function describeLikelihood(score: number): string {
  if (score >= 85) {
    return 'Likely your style';
  }
  return score >= 75 ? 'Could suit you' : 'Probably not your style';
}

/** The advice for an unmatched entry, in words and with no score. */
export function writeEntryHint(
  { estimatedStyle, pairingFit }: ListEntry,
  palate: Taste | null,
): string {
  if (!estimatedStyle) {
    return 'We can’t tell its style. Ask your server.';
  }
  const style = describeStyle(estimatedStyle.type, estimatedStyle);
  const hint = palate
    ? `${describeLikelihood(calculateMatchScore(palate, estimatedStyle))}: ${style}.`
    : `Likely ${style}.`;
  return `${hint} ${describePairingFit(pairingFit)}`.trim();
}
