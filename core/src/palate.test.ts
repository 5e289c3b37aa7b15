import { calculateDrift } from './palate';
import { createTaste } from './taste';

const createUniformTaste = value => createTaste(() => value);

test('one liked wine moves the palate 10% toward it', () => {
  expect(calculateDrift(createUniformTaste(3), [createUniformTaste(5)]).body).toBe(3.2);
});

test('steps below the rounding unit accumulate', () => {
  const likedTastes = Array(30).fill(createUniformTaste(3.4));
  expect(calculateDrift(createUniformTaste(3), likedTastes).body).toBe(3.4);
});
