import uniq from 'lodash/uniq';

type Rule = [pattern: RegExp, replacement: string];

/** Letters whose sound depends on the word's language. Each rule adds a pronunciation. */
const ALTERNATIVE_RULES: Rule[] = [
  // Silent endings: Meursault, Viognier, Merlot, Chablis, Sancerre, Côtes.
  [/(au)lt$|(ie)r$|([aeiou])[dstxz]$/, '$1$2$3'],
  [/([^aeiou])es?$/, '$1'],
  // Chianti, Tempranillo.
  [/ch/g, 'k'],
  [/ill/g, 'iy'],
];

/** Merges the sounds that an English speaker confuses. Every run of vowels becomes `a`. */
const MERGING_RULES: Rule[] = [
  [/ph/g, 'f'],
  [/[st]?ch|s?c(?=[eiy])|t[sz]|[xz](?!h)/g, 's'],
  [/[cq]/g, 'k'],
  [/zh|d?j/g, 'g'],
  // A spoken h stands for the Spanish j of Rioja.
  [/([aeiou])h(?=[aeiou])/g, '$1g'],
  [/h/g, ''],
  [/(^|[aeiou])w(?=[aeiou])/g, '$1v'],
  [/[aeiouwy]+/g, 'a'],
  [/gn/g, 'n'],
  [/(.)\1+/g, '$1'],
];

/** Returns a key for each way to say the normalized `token`. Words that share a key sound alike. */
export function listSoundKeys(token: string): string[] {
  const pronunciations = ALTERNATIVE_RULES.reduce(
    (spellings, rule) => uniq([...spellings, ...spellings.map(word => word.replace(...rule))]),
    [token],
  );
  return uniq(
    pronunciations.map(word => MERGING_RULES.reduce((key, rule) => key.replace(...rule), word)),
  );
}

export function countConsonantSounds(soundKey: string): number {
  return soundKey.replace(/a/g, '').length;
}

/** The first letters that can spell one sound. A silent h precedes a vowel. */
const INITIAL_GROUPS = ['ckqstxz', 'fp', 'gjz', 'vw', 'aehiouy'];

/** No rule adds one of these to a word or removes it. */
const INVARIANT_LETTERS = ['b', 'm', 'n'];

function getInvariantLetters(word: string): string {
  return INVARIANT_LETTERS.filter(letter => word.includes(letter)).join('');
}

/** A cheap key that partitions a vocabulary, so that a lookup computes few words' sound keys. */
export function getSoundPartition(word: string): string {
  return word.charAt(0) + getInvariantLetters(word);
}

/** Returns the partitions of all words that can sound like `token`. */
export function listSoundAlikePartitions(token: string): string[] {
  const initial = token.charAt(0);
  const initials = INITIAL_GROUPS.filter(group => group.includes(initial)).join('');
  return uniq([initial, ...initials]).map(letter => letter + getInvariantLetters(token));
}
