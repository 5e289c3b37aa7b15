import { listStyles, type WineStyle } from '../knowledge/styles';
import { containsPhrase } from '../text';

/** The styles whose pronunciations help to say `printedName`: those it names, or else its own. */
export function listPronouncedStyles(printedName: string, style: WineStyle | null): WineStyle[] {
  const namedStyles = listStyles().filter(
    candidate => candidate.pronunciation && containsPhrase(printedName, candidate.name),
  );
  if (namedStyles.length === 0) {
    return style?.pronunciation ? [style] : [];
  }
  // "Chianti Classico" covers "Chianti".
  return namedStyles.filter(
    inner => !namedStyles.some(outer => outer !== inner && containsPhrase(outer.name, inner.name)),
  );
}
