import { ALPHABET } from '../../matching/characterLattice';
import type { Frame } from '../../ocr/recognition';
import { isSameRow, type LabelLine } from './labelLayout';

/** Any letter may be hidden between two fragments. */
const GAP_FRAME: Frame = [
  { character: '', probability: 0.5 },
  ...[...ALPHABET].map(character => ({ character, probability: 0.5 / ALPHABET.length })),
];
/** A designer may stack the syllables of one word. */
const SYLLABLE_PATTERN = /^\p{L}{1,5}$/u;

/** Returns one line for each two consecutive `lines` that glare or lettering may have split. */
export function joinFragments(lines: LabelLine[]): LabelLine[] {
  const fragments = lines.filter(line => /\p{L}/u.test(line.text));
  return fragments.flatMap((first, index) => {
    const second = fragments.slice(index + 1).find(line => line.height >= first.height / 2);
    if (
      !second ||
      !(
        isSameRow(first, second) || [first, second].every(({ text }) => SYLLABLE_PATTERN.test(text))
      )
    ) {
      return [];
    }
    return {
      ...first,
      text: first.text + second.text,
      frames: [...first.frames, GAP_FRAME, ...second.frames],
      prominence: Math.min(first.prominence, second.prominence),
      isOnBottle: first.isOnBottle && second.isOnBottle,
    };
  });
}
