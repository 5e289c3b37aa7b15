import { reviewInputSchema } from './reviews';

const textSchema = reviewInputSchema.shape.text;

test.each([
  ['zero-width spaces', '\u200b'.repeat(10)],
  ['joiners', '\u200d\u200c'.repeat(5)],
  ['Hangul fillers', '\u3164'.repeat(10)],
  ['blank braille cells', '\u2800'.repeat(10)],
  ['variation selectors', `ok${'\ufe0f'.repeat(10)}`],
  ['spaces between two letters', `o${' '.repeat(10)}k`],
])('%s do not count toward the minimum length', (_name, text) => {
  expect(() => textSchema.parse(text)).toThrow('at least 10 characters');
});

test('a direction override is removed', () => {
  expect(textSchema.parse('Lovely \u202ewith fish')).toBe('Lovely with fish');
});

test.each(['Two lines.\nBoth good.', 'Our chef 👩\u200d🍳 loved it', 'دوباره می\u200cخرم حتما'])(
  '%j is kept as typed',
  text => {
    expect(textSchema.parse(text)).toBe(text);
  },
);
