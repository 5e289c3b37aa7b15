import upperFirst from 'lodash/upperFirst';

// prettier-ignore
const LOWERCASE_WORDS = new Set([
  'al', 'and', 'au', 'aux', 'by', 'da', 'das', 'de', 'degli', 'dei', 'del', 'della', 'delle', 'des', 'di', 'do', 'dos',
  'du', 'en', 'et', 'for', 'in', 'of', 'on', 'sur', 'the', 'und', 'von', 'y',
]);
const ABBREVIATIONS = new Set(['ch', 'dr', 'jr', 'mr', 'mrs', 'mt', 'st']);
const INITIALISM =
  /^([b-df-hj-np-tv-xz]{2,4}|x{0,3}(i{1,3}|iv|vi{0,3}|ix)|aoc|docg?|igt|vqa|vors|usa)$/;

function capitalizeWord(word: string, index: number): string {
  if (index > 0 && LOWERCASE_WORDS.has(word)) {
    return word;
  }
  if (INITIALISM.test(word) && !ABBREVIATIONS.has(word)) {
    return word.toUpperCase();
  }
  const capitalizedWord = upperFirst(word).replace(
    /([-/(.&"]|^Mc|^(?:[DLO]|Dell|Sant)['’])(\p{L})/gu,
    (_match, prefix, letter) => prefix + upperFirst(letter),
  );
  return index > 0 ? capitalizedWord.replace(/^D(?=(ell)?['’])/, 'd') : capitalizedWord;
}

/** Converts text in any letter case to a name: "CHATEAU D'YQUEM" gives "Chateau d'Yquem". */
export function toTitleCase(text: string): string {
  return text.toLowerCase().split(' ').map(capitalizeWord).join(' ');
}
