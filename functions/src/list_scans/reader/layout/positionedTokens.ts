import { isNameWord, tokenizeRow, type RowToken } from '../text/rowTokens';
import type { TextBox } from '../textBox';

export interface PositionedToken extends RowToken {
  box: TextBox;
  x: number;
  /** Its box has no name, as in a price column. */
  isInOwnCell: boolean;
}

export function tokenizeBoxes(row: TextBox[]): PositionedToken[] {
  return row.flatMap(box => {
    const tokens = tokenizeRow(box.text);
    const isInOwnCell = !tokens.some(isNameWord);
    return tokens.map(token => {
      const fraction = (token.index + token.text.length / 2) / box.text.length;
      return { ...token, box, isInOwnCell, x: box.left + fraction * (box.right - box.left) };
    });
  });
}

/** Returns the tokens after the name. Short tags such as "V" or "DO" can stand among them. */
export function getTrailingTokens(tokens: PositionedToken[]): PositionedToken[] {
  const trailingTokens = tokens.slice(tokens.findLastIndex(isNameWord) + 1);
  const startIndex = trailingTokens.findIndex(({ kind }) => kind !== 'word');
  return startIndex < 0 ? [] : trailingTokens.slice(startIndex);
}
