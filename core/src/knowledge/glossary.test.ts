import { TASTE_AXES } from '../taste';
import { findGlossaryEntries } from './glossary';

const findTerms = text => findGlossaryEntries(text).map(entry => entry.term);

test.each(TASTE_AXES)('%s has an explanation', axis => {
  expect(findGlossaryEntries(axis)).toHaveLength(1);
});

test('entries are returned once each, in text order', () => {
  expect(findTerms('Oaky, with firm tannins. Very tannic.')).toEqual(['Oak', 'Tannin']);
});

test('a longer term hides the term inside it', () => {
  expect(findTerms('Prosecco Extra Dry')).toEqual(['Extra dry']);
});

test('a term inside another word is not matched', () => {
  expect(findTerms('Everybody likes tart')).toEqual([]);
});
