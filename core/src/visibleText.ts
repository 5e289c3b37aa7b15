import { countCodePoints } from './text';

/** Control and format characters, and the letters and marks that render as nothing. */
const INVISIBLE_CHARACTERS =
  /(?![\n\t]|\u200c|\u200d)[\p{Cc}\p{Cf}\u115f\u1160\u2800\u3164\uffa0]|\u034f|\u17b4|\u17b5/gu;
/** Joiners have a function only between emoji, and in scripts from Arabic (U+0600) upward. */
const STRAY_JOINERS =
  /(?<![^!-\u05ff\p{C}\s])(?:\u200c|\u200d)|(?:\u200c|\u200d)(?![^!-\u05ff\p{C}\s])/gu;
const VARIATION_SELECTORS = /[\u180b-\u180f]|[\ufe00-\ufe0f]|[\u{e0100}-\u{e01ef}]/gu;

/** Removes zero-width characters and direction overrides. Line breaks and tabs are kept. */
export function removeInvisibleCharacters(text: string): string {
  return text.replace(INVISIBLE_CHARACTERS, '').replace(STRAY_JOINERS, '');
}

/** Counts code points, without invisible ones and with each run of whitespace as one. */
export function countVisibleCharacters(text: string): number {
  return countCodePoints(
    removeInvisibleCharacters(text.replace(VARIATION_SELECTORS, '')).replace(/\s+/g, ' '),
  );
}
