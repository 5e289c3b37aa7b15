import { tokenizeText } from '@corklight/core/text';
import { compact, countBy, inRange, maxBy, mean, range } from 'lodash';
import { FUNCTION_WORDS } from '@corklight/core/names/genericWords';
import { getFraction } from '../statistics';
import { describeText, hasWord } from '../text/describeText';
import { FLAVOR_WORDS, SENTENCE_WORDS, TASTE_WORDS } from '../text/vocabulary';
import type { TextBox } from '../textBox';
import { areOnSameRow } from './rows';

/** A name and the text that follows it on its line, which replace `boxes`. */
interface RunIn {
  boxes: TextBox[];
  name: TextBox;
  note: TextBox;
}

const MIN_BOLD_RATIO = 1.22;
/** On a page set in run-ins, this many of the lines with prose start with a name. */
const MIN_RUN_IN_COUNT = 3;
const MIN_RUN_IN_FRACTION = 0.2;
const NAME_PATTERNS = [
  // Up to the last or the first dash or colon.
  /^.+(?: [-–—]|:)(?= )/u,
  /^.+?(?: [-–—]|:)(?= )/u,
  // Words in capitals.
  /^\P{Ll}+\p{Lu}{2}[^\p{Ll} ]*(?= )/u,
  // Capitalized words, up to the one that starts the sentence.
  /^\p{Lu}\S*(?: [^\p{Ll} ]\S*)+?(?= \p{Lu}\S* \p{Ll})/u,
];

function isName(text: string): boolean {
  const words = (text.match(/\p{L}{3,}/gu) ?? []).filter(word => !FUNCTION_WORDS.has(word));
  const isNoteWord = (word: string) =>
    /^\p{Ll}/u.test(word) ||
    hasWord([word.toLowerCase()], TASTE_WORDS, FLAVOR_WORDS, SENTENCE_WORDS);
  return words.length > 0 && /^\P{Ll}/u.test(text) && getFraction(words, isNoteWord) < 1 / 3;
}

/** Finds the leading words that are bolder than the rest, and their mean weight. */
function findBoldStart({ text, wordWeights = [] }: TextBox) {
  const words = text
    .split(' ')
    .map((word, index) => ({ word, index, weight: wordWeights[index] ?? 1 }))
    .filter(({ word }) => /[\p{L}\d]{3}/u.test(word));
  const weights = words.map(({ weight }) => weight);
  const candidates = range(1, words.length, 1).map(count => {
    const [weight, restWeight] = [mean(weights.slice(0, count)), mean(weights.slice(count))];
    return {
      text: text.split(' ', words[count - 1].index + 1).join(' '),
      weight,
      isBold: weight >= MIN_BOLD_RATIO * restWeight,
      // The change point that explains the most variance.
      score: (weight - restWeight) * Math.sqrt(count * (words.length - count)),
    };
  });
  const best = maxBy(candidates, 'score');
  return best?.isBold && isName(best.text) ? best : undefined;
}

function isProse({ text }: TextBox): boolean {
  const { isProse: isSentence, tokens } = describeText(text);
  return isSentence || tokens.filter(token => TASTE_WORDS.has(token)).length >= 2;
}

function divideBox(box: TextBox, name: string, nameWeight = 1): RunIn {
  const x = box.left + ((box.right - box.left) * name.length) / box.text.length;
  return {
    boxes: [box],
    name: { ...box, text: name, right: x, strokeWidth: box.strokeWidth * nameWeight },
    note: { ...box, text: box.text.slice(name.length + 1), left: x },
  };
}

/** Divides `box` after its bold or capitalized name, or pairs it with the note that it adjoins. */
function findRunIn(box: TextBox, proseBoxes: TextBox[], areNamesBold: boolean): RunIn | undefined {
  const note = proseBoxes.find(
    other => areOnSameRow(box, other) && inRange(other.left - box.right, 2.5 * box.height),
  );
  if (note && isName(box.text)) {
    return { boxes: [box, note], name: box, note };
  }
  const boldStart = findBoldStart(box);
  if (boldStart && areNamesBold) {
    return divideBox(box, boldStart.text, boldStart.weight);
  }
  return compact(NAME_PATTERNS.map(pattern => pattern.exec(box.text)?.[0]))
    .filter(isName)
    .map(name => divideBox(box, name))
    .find(runIn => isProse(runIn.note));
}

/** On a page whose names run into their tasting notes, gives each note a box of its own. */
export function separateRunInNotes(boxes: TextBox[]): TextBox[] {
  const proseBoxes = boxes.filter(isProse);
  const minCount = Math.max(MIN_RUN_IN_COUNT, MIN_RUN_IN_FRACTION * proseBoxes.length);
  const areNamesBold = proseBoxes.filter(findBoldStart).length >= minCount;
  const candidates = compact(boxes.map(box => findRunIn(box, proseBoxes, areNamesBold)));
  // A label such as "Nose:" is repeated, and a name is not.
  const nameCounts = countBy(candidates, 'name.text');
  const runIns = candidates.filter(({ name }) => nameCounts[name.text] < MIN_RUN_IN_COUNT);
  const noteCount = runIns.filter(({ note }) => isProse(note)).length;
  if (noteCount < Math.max(minCount, runIns.length / 2)) {
    return boxes;
  }
  return [
    ...boxes.filter(box => !runIns.some(runIn => runIn.boxes.includes(box))),
    ...runIns.flatMap(({ name, note }) => [name, { ...note, isNote: true }]),
  ];
}

/** Marks the cells of a table's row that hold a tasting note. */
export function markNoteCells(row: TextBox[]): TextBox[] {
  const nameIndex = row.findIndex(box => isName(box.text));
  const isNote = (box: TextBox) =>
    isProse(box) && hasWord(tokenizeText(box.text), TASTE_WORDS, FLAVOR_WORDS, SENTENCE_WORDS);
  return row.map((box, index) =>
    nameIndex >= 0 && index > nameIndex && isNote(box) ? { ...box, isNote: true } : box,
  );
}
