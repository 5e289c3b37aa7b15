import { startsWithWineTerm } from '@corklight/core/knowledge/findWineTerms';
import {
  createPhraseIndex,
  findPhrases,
  type PhraseMatch,
} from '@corklight/core/knowledge/phraseIndex';
import { parseListCell } from '@corklight/core/knowledge/tables/rows';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import type { Taste } from '@corklight/core/taste';
import { tokenizeText } from '@corklight/core/text';
import once from 'lodash/once';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';

/** A statement about taste in a list's own words, and the bounds that it sets. */
export interface TasteCue {
  /** As the app quotes it. */
  word: string;
  /** Cues of one topic exclude each other. */
  topic: 'sweetness' | 'oak' | 'body' | 'acidity';
  /** Normalized, and separated by `|`. */
  phrases: string;
  min?: Partial<Taste>;
  max?: Partial<Taste>;
  /** The label term that selects a style with this taste. */
  styleTerm?: string;
}

const { sweetness, acidity, body } = TASTE_THRESHOLDS;

const TASTE_CUES: TasteCue[] = [
  {
    word: 'sweet',
    topic: 'sweetness',
    phrases: 'sweet|doux|moelleux|liquoreux|dolce|dulce|doce|suss|edelsuss',
    min: { sweetness: sweetness.sweet },
  },
  {
    word: 'medium-sweet',
    topic: 'sweetness',
    phrases: 'medium sweet|semi sweet|semisweet|lieblich|fruchtsuss|amabile|semidulce|semi dulce',
    min: { sweetness: sweetness.mediumSweet },
    max: { sweetness: 3.5 },
  },
  {
    word: 'slightly sweet',
    topic: 'sweetness',
    phrases:
      'off dry|medium dry|semi dry|slightly sweet|lightly sweet|gently sweet|little sweet|' +
      'touch of sweetness|hint of sweetness|halbtrocken|feinherb|abboccato|semiseco|semi seco',
    min: { sweetness: 2.3 },
    max: { sweetness: 2.7 },
  },
  {
    word: 'oaky',
    topic: 'oak',
    phrases: 'oaky|oakey|oaked|buttery|toasty oak|oak aged|barrel fermented|boise|barricato',
    min: { body: body.full },
    styleTerm: 'oaked',
  },
  {
    word: 'unoaked',
    topic: 'oak',
    phrases: 'unoaked|un oaked|unwooded|no oak|without oak',
    max: { body: 3.2 },
    styleTerm: 'unoaked',
  },
  {
    word: 'light',
    topic: 'body',
    phrases: 'light|lighter|delicate|leger|legers|leggero|ligero|leve|leicht',
    max: { body: 2.3, tannin: 2.4 },
  },
  {
    word: 'medium-bodied',
    topic: 'body',
    phrases: 'medium bodied|medium body|light to medium|medium to full|mittelkraftig',
    min: { body: body.medium },
    max: { body: 3.7 },
  },
  {
    word: 'full-bodied',
    topic: 'body',
    phrases: 'full|bold|powerful|robust|puissant|corposo|encorpado|vollmundig|kraftig',
    min: { body: body.full },
  },
  {
    word: 'dry',
    topic: 'sweetness',
    phrases: 'dry|trocken|secco|seco',
    max: { sweetness: 1.5 },
  },
  { word: 'crisp', topic: 'acidity', phrases: 'crisp|zesty|racy', min: { acidity: acidity.high } },
];

function createTokenSet(...cells: string[]): Set<string> {
  return new Set(cells.flatMap(cell => parseListCell(cell)));
}

/** Within two words before a cue, these negate or weaken it: "not too sweet", "lightly oaked". */
const NEGATION_TOKENS = createTokenSet('no|not|never|less|lightly|subtly|extra|non|pas|nicht|poco');
/** Before any other word, a one-word cue describes that word instead: "light citrus aroma". */
const FOLLOWING_TOKENS = createTokenSet(
  'and|but|yet|or|with|on|to|et|e|y|und|con|mit|avec|bodied|body|wine|wines|red|reds|white',
  'whites|style|palate|fizz|dessert|fruity|fresh|refreshing|easy|smooth|rich|aromatic',
);
/** These can stand between a cue and the flavor that it describes: "sweet, ripe red fruit". */
const MODIFIER_TOKENS = createTokenSet(
  'and|red|white|black|dark|ripe|juicy|fresh|rich|smooth|soft',
);
const FLAVOR_NOUN_PATTERN =
  /^(fruit|plum|peach|spice|pepper|flower|tannin|oak|vanilla|aroma|note|nose)e?s?$|(berr|cherr)(y|ies)$/;
/** The rest of such a clause describes food: "great with sweet and spicy dishes". */
const PAIRING_ADVICE_PATTERN =
  /\b(pair(s|ed)?|match(es)?|served?|goes|try|enjoy|good|great|best|perfect|ideal|excellent) (it |well |\w+ly )?(with|for)\b.*/i;
const CLAUSE_SEPARATOR_PATTERN = /[.;:/()!–—]| - /;

const getCueIndex = once(() =>
  createPhraseIndex(
    TASTE_CUES.flatMap(cue =>
      parseListCell(cue.phrases).map(phrase => ({ cue, tokens: phrase.split(' ') })),
    ),
  ),
);

function findClauseCues(clause: string): TasteCue[] {
  const tokens = tokenizeText(clause.replace(PAIRING_ADVICE_PATTERN, '').replace(/[,&]/g, ' and '));
  const matches = findPhrases(getCueIndex(), tokens);

  function describesWine({ startIndex, endIndex }: PhraseMatch<unknown>): boolean {
    const earlierTokens = tokens.slice(Math.max(0, startIndex - 2), startIndex);
    const laterTokens = tokens.slice(endIndex);
    const headToken = laterTokens.find(token => !MODIFIER_TOKENS.has(token)) ?? '';
    if (
      earlierTokens.some(token => NEGATION_TOKENS.has(token)) ||
      FLAVOR_NOUN_PATTERN.test(headToken)
    ) {
      return false;
    }
    return (
      endIndex - startIndex > 1 ||
      laterTokens.length === 0 ||
      FOLLOWING_TOKENS.has(laterTokens[0]) ||
      matches.some(match => match.startIndex === endIndex) ||
      startsWithWineTerm(laterTokens)
    );
  }

  return matches.filter(describesWine).map(({ entries }) => entries[0].cue);
}

/** Omits a topic on which `text` contradicts itself, as the heading "Dry to sweet" does. */
function findConsistentCues(text: string): TasteCue[] {
  const cues = text.split(CLAUSE_SEPARATOR_PATTERN).flatMap(findClauseCues);
  return cues.filter(cue => cues.every(other => other === cue || other.topic !== cue.topic));
}

/** At most one cue of each topic, the most telling first. An earlier text overrides a later one. */
export function findTasteCues(texts: string[]): TasteCue[] {
  const cues = uniqBy(texts.flatMap(findConsistentCues), 'topic');
  return sortBy(cues, cue => TASTE_CUES.indexOf(cue));
}
