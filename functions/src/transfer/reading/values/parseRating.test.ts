import { detectRatingScale, parseRating } from './parseRating';

test.each([
  ['4,5', 4],
  ['0.5', 1],
  ['★★★☆☆', 3],
  ['79', 1],
  ['80', 2],
  ['85', 3],
  ['94', 4],
  ['95', 5],
  ['90-92', 4],
  ['92+', 4],
  ['7/10', 3],
  ['17/20', 4],
  ['15 sur 20', 3],
  ['4 Sterne', 4],
  ['3 - It was fine', 3],
  ['❤️❤️', 2],
  ['Loved it!', 5],
  ['Coup de cœur', 5],
  ['Très bon', 4],
  ['OK', 3],
  ['Didn’t like', 2],
  ['👎', 2],
  ['Never again', 1],
])('%s is %s stars', (text, stars) => {
  expect(parseRating(text, 5)?.stars).toBe(stars);
});

test.each(['', '0', '101', '6/5', 'good with fish', '❤️'])('"%s" is not a rating', text => {
  expect(parseRating(text, 5)).toBeNull();
});

test('the largest score sets the scale of a column', () => {
  expect(detectRatingScale('Rating', ['4', '9'])).toBe(10);
});

test('a scale in the header takes precedence over the scores', () => {
  expect(detectRatingScale('Rating (1-10)', ['4', '5'])).toBe(10);
});
