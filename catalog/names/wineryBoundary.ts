import { findTermsInTokens } from '@corklight/core/knowledge/findWineTerms';
import { isDistinctiveToken } from '@corklight/core/names/wineryKey';
import { tokenizeText } from '@corklight/core/text';
import range from 'lodash/range';

/** Words that usually begin the name of a wine rather than continue that of a winery. */
// prettier-ignore
const CUVEE_OPENERS = new Set([
  'BIN', 'CLASSIC', 'CLOS', 'CUVEE', 'DOMAINE', 'EL', 'GRAN', 'GRAND', 'GRANDE', 'IL', 'LA', 'LE', 'LES', 'LIMITED', 'OLD', 'ORGANIC',
  'MONOPOLE', 'PRIVATE', 'SELECT', 'SELECTION', 'SINGLE', 'THE', 'TRADITION', 'VIGNA', 'VIGNETO',
]);
const WINERY_SUFFIX = /^(CELLARS?|ESTATES?|FAMILY|FILS|FRERES|VINEYARDS|WINERY|WINES)$/;
const CONNECTOR =
  /^(&|AND|AU|ET|IN|BY|COMTES?|MARQUIS|PERE|VIEUX|CASA|CASTELLO|CHATEAUX?|CLOS|DOMAIN|FINCA|HERDADE|PODERE|POGGIO|QUINTA|SAINT|SAN|SANTA|SARL|SAS|ST\.?|STE\.?|VILLA)$/;
const FIRST_NAME =
  /^(ALAIN|ANDRE|BERNARD|BRUNO|CHARLES|CLAUDE|FRANCOIS|GEORGES|GIACOMO|GIOVANNI|GIUSEPPE|HENRI|JACQUES|JEAN|JOSE|JOSEPH|JUAN|LOUIS|LUC|LUIGI|MARC|MARIE|MICHEL|PAOLO|PAUL|PHILIPPE|PIERRE|YVES)$/;

/** True for words such as "Domaine Jean Marc", which lack a surname. */
export function hasOnlyFirstNames(words: string[]): boolean {
  return words.filter(word => isDistinctiveWord(word)).every(word => FIRST_NAME.test(word));
}

export function isWinerySuffix(word = ''): boolean {
  return WINERY_SUFFIX.test(word);
}

/** False for initials, particles and words such as "Domaine", which cannot end a winery's name. */
export function isDistinctiveWord(word = ''): boolean {
  return (
    !CONNECTOR.test(word) &&
    tokenizeText(word).some(token => token.length > 1 && isDistinctiveToken(token))
  );
}

/** True for a word that continues a name, such as "de", "&" or "Estate". */
export function isContinuation(word = ''): boolean {
  return isWinerySuffix(word) || /^(&|A|AND|ET|OF|PERE|Y|D[AEIOU]|DE[ILS]|DELL[AE])$/.test(word);
}

function startsWithStyleTerm(words: string[]): boolean {
  const tokens = tokenizeText(words.join(' '));
  const terms: Array<{ tokens: string[] }> = Object.values(findTermsInTokens(tokens)).flat();
  return terms.some(term => term.tokens.every((token, index) => token === tokens[index]));
}

/** The most words of `words` that can be a winery: those before the first style term or cuvée opener. */
export function findMaxWineryLength(words: string[]): number {
  const isBoundary = (index: number) => {
    const [previousWord, word = ''] = words.slice(index - 1);
    if (isWinerySuffix(previousWord)) {
      return index > 1 && !isWinerySuffix(word);
    }
    return (
      isDistinctiveWord(previousWord) &&
      (CUVEE_OPENERS.has(word) || /^(L'|\d)/.test(word) || startsWithStyleTerm(words.slice(index)))
    );
  };
  return range(1, words.length).find(isBoundary) ?? words.length;
}
