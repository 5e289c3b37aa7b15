import { requireStyle } from '../knowledge/styles';
import { listPronouncedStyles } from './pronunciations';

test.each([
  ['CHIANTI CLASSICO, Fontodi', 'chianti-classico', ['Chianti Classico']],
  ['Te Aka Sauvignon Blanc', 'marlborough-sauvignon-blanc', ['Sauvignon Blanc']],
  ['La Vanidosa', 'rioja', ['Rioja']],
])('"%s" of the style %s is pronounced with %j', (printedName, styleId, expected) => {
  const styles = listPronouncedStyles(printedName, requireStyle(styleId));
  expect(styles.map(({ name }) => name)).toEqual(expected);
});
