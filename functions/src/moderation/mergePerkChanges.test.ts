import { mergePerkChanges } from './mergePerkChanges';

const original = { title: 'Corkscrew', description: '', cost: 50, limitPerMember: 1, active: true };
const stored = { ...original, cost: 80, active: false };

test('keeps both moderators’ changes to different fields', () => {
  const request = { ...original, title: 'Decanter', original };
  expect(mergePerkChanges(stored, request)).toEqual({ ...stored, title: 'Decanter' });
});

test('names the other moderator’s value when both changed a field', () => {
  const request = { ...original, cost: 20, original };
  expect(() => mergePerkChanges(stored, request)).toThrow('set its cost to 80 tokens');
});

test('overwrites only the conflicting field once confirmed', () => {
  const request = { ...original, cost: 20, original, overwritesConflicts: true };
  expect(mergePerkChanges(stored, request)).toEqual({ ...stored, cost: 20 });
});

test('a retried request does not conflict with itself', () => {
  expect(mergePerkChanges(stored, { ...stored, original })).toEqual(stored);
});
