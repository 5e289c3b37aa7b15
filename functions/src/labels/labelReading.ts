import { maxBy, orderBy, uniqBy } from 'lodash';
import { normalizeText } from '@corklight/core/text';
import { toTitleCase } from '../../../catalog/names/toTitleCase';
import { listTerms, type WineTerm } from '../matching/wineTokens';
import type { LabelReading } from '../services/labelRecognition';
import { findAbv, findVintage } from './bottleDetails';
import { measureLegibility } from './labelLayout';
import { findNameBlocks, listLineTokens, type DecodedLabelLine } from './nameBlocks';

const MIN_TEXT_CONFIDENCE = 0.6;
const MIN_CUVEE_PROMINENCE = 0.5;
const MAX_GRAPE_COUNT = 3;
const MAX_STYLE_TERM_COUNT = 2;

/** Returns the synonym that the label uses, with its accents. */
function spellTerm(term: WineTerm): string {
  if (term.kind === 'grape') {
    return term.label;
  }
  const phrase = term.tokens.join(' ');
  const spellings = ['Rosé', term.name, ...term.aliases];
  const spelling = spellings.find(candidate => normalizeText(candidate) === phrase) ?? term.name;
  return /^\p{Lu}/u.test(spelling) ? spelling : toTitleCase(spelling);
}

/** Returns the terms that belong in the wine's name. `lines` is sorted with the largest first. */
function selectNameTerms(lines: DecodedLabelLine[], namedTokens: string[]): WineTerm[] {
  const terms = uniqBy(
    lines.flatMap(line => listTerms(listLineTokens(line))),
    term => term.kind + term.name,
  );
  const regions = terms.filter(term => term.kind === 'region');
  const smallestRegions = regions.filter(
    ({ name }) => !regions.some(({ path }) => path.indexOf(name) > 0),
  );
  const selectedTerms = [
    ...smallestRegions.slice(0, 1),
    ...terms.filter(term => term.kind === 'grape').slice(0, MAX_GRAPE_COUNT),
    ...terms
      .filter(term => term.kind === 'style' && term.name !== 'Oaked' && term.name !== 'Vintage')
      .slice(0, MAX_STYLE_TERM_COUNT),
    ...terms.filter(term => term.kind === 'sweetness').slice(0, 1),
    ...terms.filter(term => term.kind === 'type').slice(0, 1),
  ];
  // Barbera d'Alba already names its grape.
  return selectedTerms.filter(({ tokens }, index) => {
    const earlierTokens = [
      ...namedTokens,
      ...selectedTerms.slice(0, index).flatMap(term => term.tokens),
    ];
    return !tokens.every(token => earlierTokens.includes(token));
  });
}

/** Combines the passes over one photo. Each pass has its lines from top to bottom. */
export function createLabelReading(allPasses: DecodedLabelLine[][]): LabelReading {
  const passes = allPasses.map(lines =>
    lines.filter(line => line.isOnBottle && line.confidence >= MIN_TEXT_CONFIDENCE),
  );
  const lines = orderBy(passes.flat(), 'prominence', 'desc');
  const lineTexts = lines.map(line => line.text);

  const blocks =
    maxBy(passes.map(findNameBlocks), passBlocks => passBlocks.at(0)?.legibility) ?? [];
  const winery = blocks.find(block => block.isWinery) ?? blocks.at(0);
  const cuvee = blocks.find(block => block !== winery && block.prominence >= MIN_CUVEE_PROMINENCE);
  const terms = selectNameTerms(lines, [...(winery?.tokens ?? []), ...(cuvee?.tokens ?? [])]);
  const wineryName = winery?.text ?? '';
  return {
    text: (maxBy(passes, measureLegibility) ?? []).map(line => line.text).join('\n'),
    wineryName,
    name: [cuvee?.text ?? '', ...terms.map(spellTerm)].join(' ').trim() || wineryName,
    ...findVintage(lineTexts, new Date().getUTCFullYear()),
    abv: findAbv(lineTexts),
  };
}
