import { buildModel, buildPalate, buildStyleWine } from '../../../test/support/advice';
import { judgePick, MET_MEMBER_REQUEST } from './judgePick';
import { judgeWine } from './judgeWine';

const palate = buildPalate('bold_red');
const model = buildModel({ palate });
const prosecco = buildStyleWine('prosecco');
const malbec = buildStyleWine('malbec');

test('a sparkling wine that a red drinker asked for fits the request', () => {
  expect(judgeWine(model, prosecco).title).toBe('Not your style');
  expect(judgePick(model, prosecco, MET_MEMBER_REQUEST).title).toBe('Fits your request');
});

test('a pick that suits the member keeps its verdict', () => {
  expect(judgePick(model, malbec, MET_MEMBER_REQUEST)).toEqual(judgeWine(model, malbec));
});

test('a pick for someone else is not judged by the member’s taste', () => {
  expect(judgePick(model, malbec, { ...MET_MEMBER_REQUEST, isForMember: false }).title).toBe(
    'Fits your request',
  );
});

test('a pick that suits neither the member nor the request has no verdict', () => {
  expect(judgePick(model, prosecco, { ...MET_MEMBER_REQUEST, isMet: false })).toBeNull();
});

test('a pick that the member rated low says so', () => {
  const ratedModel = buildModel({ palate, ratings: [{ wine: prosecco, rating: 1 }] });
  expect(judgePick(ratedModel, prosecco, MET_MEMBER_REQUEST).title).toBe('You didn’t like it');
});
