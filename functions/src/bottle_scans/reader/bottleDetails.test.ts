import { findAbv, findVintage } from './bottleDetails';

test.each([
  [['2019'], 2019],
  [['MEDOC2O15'], 2015],
  [['Since 1987', '2021'], 2021],
  [['Médaille d’or 2022'], null],
  [['Grand Cru Classé en 1855'], null],
  [['Bouteille No 120194'], null],
  [['2031'], null],
])('findVintage(%j) in 2026 gives %s', (lines, vintage) => {
  expect(findVintage(lines, 2026)).toEqual({ vintage, isNonVintage: false });
});

test('findVintage recognizes NV', () => {
  expect(findVintage(['Brut NV'], 2026)).toEqual({ vintage: null, isNonVintage: true });
});

test.each([
  [['13,5% vol.'], 13.5],
  [['750 ml ALC. 14% BY VOL'], 14],
  [['12.5%'], 12.5],
  [['85% Merlot 15% Malbec'], null],
  [['100%'], null],
])('findAbv(%j) gives %s', (lines, abv) => {
  expect(findAbv(lines)).toBe(abv);
});
