import { isGuideQuery } from './guideQuery';

test.each(['tannin', 'what is a reserva', 'corked?'])('"%s" is a guide query', text => {
  expect(isGuideQuery(text)).toBe(true);
});

test.each(['', 'meiomi', 'low tannin red'])('"%s" is not a guide query', text => {
  expect(isGuideQuery(text)).toBe(false);
});
