import { resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { TASTE_THRESHOLDS } from '@corklight/core/knowledge/tasteThresholds';
import { createWordSet } from '@corklight/core/names/genericWords';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import {
  formatWineKind,
  type PlanTrait,
  type WineKind,
} from '../../../../functions/src/sommelier/plan/plan';
import { findKinds, isTypeTrait, listKindTokens, namesTypeOrStyle } from './findKinds';
import { listContentWords, splitWords } from './vocabulary';

/** Replaces a brand that another field of the request represents. */
export const BRAND_PLACEHOLDER = 'brand';

interface Statement {
  /** The tokens that no negation governs. */
  affirmedTokens: string[];
  /** True for "I usually drink white", which describes the drinker and not the bottle. */
  isHabit: boolean;
  exclusions: WineKind[];
  unreadWords: string[];
}

/** The words with which people ask for a bottle. They add no condition. */
const REQUEST_WORDS = createWordSet(`
  ${BRAND_PLACEHOLDER} affordable after along alongside alternative alternatives amazing another
  awesome backyard basic best bet better big birthday bodied bringing budget buy buying called
  casual cheerful cellar cheap cheapest choice choose christmas classic closest collection complement couple
  couples craving decent delicious different dish drank drink drinker drinking drinks easter easy
  else enjoy enjoyed enjoys everyday example examples fan favorite favourite feel feeling feels find
  fine flavor food forever fun girl give glass go goes good grab great hit holiday hosting house
  idea ideas impress inexpensive instead ladies last leaving liked likes limit look looking love loved
  lovely loves match matches meal meet meeting men month mood more most movie name netflix new next nice
  nicely only open option options order ordered ordering other others over pair paired pairing
  pairings pairs perfect person pick picky place planning pleaser pour prefer preferably prefers
  recommend recommendation recommendations safe safer safest serve serving shop show similar sip sipping snob
  snobby snobs solid sommelier still store style suggest suggestion suggestions suit suits surprise take
  taste tastes tasting tasty thigh thighs time timer too top tried try trying turning version watching wedding
  week women work works yummy
`);
/** A negation reaches a kind of wine only across these: "don't really like any sweet reds". */
const TRANSPARENT_WORDS = createWordSet(`
  ${BRAND_PLACEHOLDER} a all an and another any anything at be big bodied care crazy do drink
  drinking drinks enjoy fan feel fond for from heavily huge in into is it keen like likes more much
  no nor not of on one or overly please really so something stand stuff super taste tastes than
  again ever give hear me recommend recommending see show suggest suggesting that thats the them to too us very want wants wine wines with
`);
export const NEGATION =
  /\b(?:not|no|nothing|never|neither|nobody|none|shouldnt|without|dont|doesnt|didnt|isnt|arent|wasnt|cant|cannot|wont|wouldnt|hate[sd]?|dislike[sd]?|despises?|detests?|avoid(?:s|ing)?|skip|stop(?= suggest| recommend)|except|besides|allergic|but|(?:other|rather)(?= than)|(?:instead|tired|sick|bored)(?= of| with)|(?:apart|away)(?= from))\b/;
/** Negates one word: "a not too sweet white" still asks for a white. */
const NEGATED_WORD =
  /\b(?:(?:not|nothing|isnt|arent) (?:too|so|very|that|as|overly|super) |too much |less |low (?:in )?|non |un(?=oaked))(\w+)(?: or (?:too )?(\w+))?/g;
const EXCESSIVE_WORD = /\btoo (\w+)/g;
/** A verdict that follows its subject: "Merlot is gross", "tried Malbec and hated it". */
const REJECTION =
  /\b(?:(?:is|are|was|tastes?) (?:\w+ )?(?:gross|awful|nasty|disgusting|terrible|horrible|boring)|(?:isnt|arent|not) (?:really )?(?:my thing|for me)|(?:hated?|(?:didnt|dont) (?:like|enjoy)) (?:it|them))\b/;
const HABIT =
  /\b(?<!would )(?:(?:i|we|you) (?:\w+ly )?(?:like|love|enjoy|prefer)|like[ds]|love[ds]|enjoy(?:s|ed)|prefers|drinks|drinker|usually|normally|always|mostly|only (?:ever )?(?:drink|had)|tried|had)\b/;
const EVERYDAY_ADJECTIVE = /^(?:big|full|rich|heavy|light|fresh|soft|strong)$/;
const NOVELTY = /\b(?:other|another|else|different|new|next|instead)\b/;
const CONJUNCTION = /\b(?:or|nor|and|no|not)\b/;

function listUnreadWords(tokens: string[]): string[] {
  const kindTokens = listKindTokens(tokens);
  return listContentWords(tokens).filter(
    word => !REQUEST_WORDS.has(word) && !kindTokens.includes(word),
  );
}

/** In "a big pot" and "a heavy week", the adjective describes the unread word and not the wine. */
function omitOtherAdjectives(tokens: string[]): string[] {
  const unreadWords = listUnreadWords(tokens);
  return tokens.filter(
    (token, index) => !(EVERYDAY_ADJECTIVE.test(token) && unreadWords.includes(tokens[index + 1])),
  );
}

function findListedKinds(text: string): WineKind[] {
  return text.split(CONJUNCTION).flatMap(phrase => findKinds(splitWords(phrase)));
}

/** Reads a text that starts with a negation. What the negation may or may not govern is unread. */
function parseNegation(text: string): Pick<Statement, 'exclusions' | 'unreadWords'> {
  const [, ...tokens] = splitWords(text);
  const kindTokens = listKindTokens(tokens);
  const scope = takeWhile(tokens, word => TRANSPARENT_WORDS.has(word) || kindTokens.includes(word));
  const remainder = tokens.slice(scope.length);
  const exclusions = findListedKinds(scope.join(' '));
  const isRead =
    (exclusions.length > 0 || scope.includes(BRAND_PLACEHOLDER)) &&
    findKinds(remainder).length === 0;
  return { exclusions, unreadWords: isRead ? listUnreadWords(remainder) : [text.trim()] };
}

/** `statement` is canonical tokens without dishes. */
export function parseStatement(statement: string): Statement {
  if (REJECTION.test(statement)) {
    const [subject, remainder] = statement.split(REJECTION);
    const { exclusions, unreadWords, ...otherFields } = parseStatement(remainder);
    return {
      ...otherFields,
      exclusions: [...findListedKinds(subject), ...exclusions],
      unreadWords: [...listUnreadWords(splitWords(subject)), ...unreadWords],
    };
  }
  const text = statement.replace(NEGATED_WORD, '');
  const negationIndex = NEGATION.exec(text)?.index ?? text.length;
  const affirmedText = text.slice(0, negationIndex);
  // "Dislikes reds except Pinot Noir" asks for the exception. An exclusion would rule that out too.
  const [negatedText, exception = ''] = text
    .slice(negationIndex)
    .split(/(?<=\w) (?:except|other than) /);
  const negations = [
    ...[...statement.matchAll(NEGATED_WORD), ...affirmedText.matchAll(EXCESSIVE_WORD)].map(
      ([phrase, ...words]) => {
        const exclusions = findListedKinds(words.join(' or '));
        return { exclusions, unreadWords: exclusions.length > 0 ? [] : [phrase] };
      },
    ),
    ...(negatedText && !exception ? [parseNegation(negatedText)] : []),
  ];
  const affirmedTokens = omitOtherAdjectives(
    splitWords(`${affirmedText.replace(EXCESSIVE_WORD, '')} ${exception}`),
  );
  return {
    affirmedTokens,
    isHabit: HABIT.test(affirmedText),
    exclusions: negations.flatMap(({ exclusions }) => exclusions),
    unreadWords: [
      ...listUnreadWords(affirmedTokens),
      ...negations.flatMap(({ unreadWords }) => unreadWords),
    ],
  };
}

/** The tastes that carry over from `kind` to a wine of another type: sweet, from Moscato. */
function listTransferableTastes({ name, traits }: WineKind): PlanTrait[] {
  const { sweetness = 0, body = 0 } = resolveStyle({ name })?.taste ?? {};
  const tastes = traits.filter(trait => !isTypeTrait(trait));
  if (tastes.length > 0) {
    return tastes;
  }
  if (sweetness >= TASTE_THRESHOLDS.sweetness.mediumSweet) {
    return ['sweet'];
  }
  return body >= TASTE_THRESHOLDS.body.full || traits.includes('red') ? ['bold'] : ['smooth'];
}

/** All statements describe one bottle, unless a habit names another wine than the request does. */
export function combineKinds(statements: Statement[]): WineKind[] {
  const findAffirmedKinds = (group: Statement[]) =>
    findKinds(group.flatMap(({ affirmedTokens }) => [...affirmedTokens, 'and']));
  const [habitKinds, requestedKinds] = partition(statements, 'isHabit').map(findAffirmedKinds);
  if (!requestedKinds.some(namesTypeOrStyle)) {
    return findAffirmedKinds(statements);
  }
  const asksForChange = statements.some(({ affirmedTokens }) =>
    NOVELTY.test(affirmedTokens.join(' ')),
  );
  const requestedTypes = requestedKinds.map(formatWineKind);
  // "A red for my dad, he likes Malbec" asks for a Malbec.
  const favoriteKinds = habitKinds.filter(
    ({ name }) => name && requestedTypes.includes(resolveStyle({ name })?.type ?? ''),
  );
  if (favoriteKinds.length > 0 && !asksForChange) {
    return favoriteKinds;
  }
  const habitTastes = habitKinds.slice(0, 1).flatMap(listTransferableTastes);
  return requestedKinds.map(({ name, traits }) => ({
    name,
    traits: name === '' && traits.every(isTypeTrait) ? [...habitTastes, ...traits] : traits,
  }));
}
