import { getKnownTermTokens } from '@corklight/core/knowledge/findWineTerms';
import { findFoods } from '@corklight/core/knowledge/foods';
import { findGlossaryEntries } from '@corklight/core/knowledge/glossary';
import { tokenizeText } from '@corklight/core/text';
import { distance } from 'fastest-levenshtein';
import once from 'lodash/once';
import { STYLE_WORDS } from './traits';

/** Words of a question that are not part of a wine's name. */
const EVERYDAY_WORDS = new Set(
  tokenizeText(`
  a about after again all also am an and another any anything are around as ask at bad be beach
  because been before beginner best better between birthday bit boss both bottle bottles bought
  boyfriend bring budget but buy by can cant cellar cheap cheaper chill choose cold compare cook
  cooking cost could dad date day did differ difference different dinner dislike dislikes do does
  doesnt dollars dont drink drinking easy eat eating else enjoy enjoyed enjoys evening ever
  expensive explain family fancy favorite favorites find first food for friend friends from get
  gift girlfriend give glass go goes going good got great had has hate hated hates have having he
  hello help her hey hi him his home hot how i id idea ideas if im in instead is isnt it its ive
  just keep kind know last less like liked likes little long looking lot love loved loves lunch
  make making many maybe me meal mean means mom more most much my need never new next nice night
  no not nothing now of off ok okay old on one ones only open or order other our out over pair
  pairing pairs party people pick picnic please pls prefer prefers price really recommend right
  same say second serve she should show similar so some something special start still store stuff
  style suggest summer sure take taste tastes tell than thank thanks that thats the their them then
  there these they thing think third this those time to today tonight too tried try type u under
  up us usually versus very vs want was we wedding week weekend well were what whats when where
  which who why wife will wine wines winter with without worth would yes you your
`),
);

/** The targets of fuzzy correction. Correcting to every known term would corrupt ordinary words. */
const OFTEN_MISSPELLED_WORDS = tokenizeText(`
  acidity albarino argentina australian barbecue barolo beaujolais bordeaux burger burgundy cabernet
  california cellar chablis champagne chardonnay cheese chianti chicken chocolate dessert difference
  fruity gewurztraminer grenache grigio italian lasagna lobster malbec merlot moscato mushroom
  prosecco recommend riesling salmon sancerre sangiovese sauvignon seafood shiraz similar something
  spaghetti sparkling tannins tempranillo tonight viognier zinfandel
`);

/** Short forms, and misspellings that fuzzy correction cannot safely reach. */
// prettier-ignore
const REPLACEMENTS = new Map(Object.entries({
  blank: 'blanc', n: 'and', noire: 'noir', rosay: 'rose', sav: 'sauvignon', syra: 'syrah',
  bordo: 'bordeaux', cab: 'cabernet', cabs: 'cabernet', champaign: 'champagne', champain: 'champagne',
  chard: 'chardonnay', favourite: 'favorite', favourites: 'favorites', oakey: 'oaky', pino: 'pinot',
  piza: 'pizza', rec: 'recommend', smokey: 'smoky', stake: 'steak', sweat: 'sweet', swet: 'sweet',
  tanin: 'tannin', tonite: 'tonight', w: 'with', wat: 'what', whte: 'white', wit: 'with',
  wite: 'white', wiht: 'with', wth: 'with', wut: 'what',
}));

const MIN_CORRECTED_LENGTH = 5;
const MIN_LENGTH_FOR_TWO_EDITS = 8;

const getWineWords = once(() => new Set([...getKnownTermTokens(), ...STYLE_WORDS]));

export function isEverydayWord(token: string): boolean {
  return EVERYDAY_WORDS.has(token);
}

/** True for an everyday word, a wine term, a food or a number. */
export function isKnownWord(token: string): boolean {
  return (
    isEverydayWord(token) ||
    getWineWords().has(token) ||
    /^\d+$/.test(token) ||
    findFoods(token).length > 0 ||
    findGlossaryEntries(token).length > 0
  );
}

/** True if `token` is `word` or a likely misspelling of it. */
export function isSpellingOf(token: string, word: string): boolean {
  if (token.length < MIN_CORRECTED_LENGTH || token[0] !== word[0]) {
    return token === word;
  }
  const allowsTwoEdits =
    word.length >= MIN_LENGTH_FOR_TWO_EDITS && token.slice(0, 2) === word.slice(0, 2);
  const isTransposition = [...token].sort().join('') === [...word].sort().join('');
  return distance(token, word) <= (allowsTwoEdits || isTransposition ? 2 : 1);
}

function correctToken(token: string): string {
  const correction = OFTEN_MISSPELLED_WORDS.find(word => isSpellingOf(token, word));
  return REPLACEMENTS.get(token) ?? (correction && !isKnownWord(token) ? correction : token);
}

/** Normalizes `text`, joins contractions ("don't" becomes "dont") and corrects common typos. */
export function normalizeQuestion(text: string): string {
  return tokenizeText(text.replace(/['’](?=(s|t|d|m|ve|ll|re)\b)/gi, ''))
    .map(correctToken)
    .join(' ');
}
