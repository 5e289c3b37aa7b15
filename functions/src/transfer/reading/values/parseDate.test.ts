import { detectDateOrder, findAmbiguousDate, parseDate } from './parseDate';

test.each([
  '2020-05-25 23:40:05',
  '2020/5/25',
  '20200525',
  '5/25/2020',
  '25.05.20',
  '25 May 2020',
  'May 25th, 2020',
  '25-May-20',
  '43976',
])('parseDate reads %s', text => {
  expect(parseDate(text, 'monthFirst')).toBe('2020-05-25');
});

test.each(['2021-02-30', '13/13/2020', 'last spring', '2020', '6'])(
  'parseDate rejects %s',
  text => {
    expect(parseDate(text, 'monthFirst')).toBeNull();
  },
);

test('a date with equal day and month is not ambiguous', () => {
  expect(findAmbiguousDate('4/4/2020')).toBeNull();
});

test('dates in both orders prove neither', () => {
  expect(detectDateOrder(['25/5/2020', '5/25/2020'])).toBeNull();
});
