import { findAbv, findVintage } from './bottleDetails';

function findVintageIn2026(texts, prominence = 0.6) {
  return findVintage(
    texts.map(text => ({ text, prominence })),
    2026,
  );
}

test.each([
  [['2019'], 2019],
  [['MEDOC2O15'], 2015],
  [['Since 1987', '2021'], 2021],
  [['Est. 2004 Vintage 2021'], 2021],
  [['ESTABLISHED', '1972', 'Napa Valley', '2021'], 2021],
  [['FONDEE EN', '1976', 'Brut'], null],
  [['GEGRUNDET', '2005'], null],
  [['2003', 'Merlot', '2020'], 2020],
  [['COLUMBIA CREST', '2018'], 2018],
  [['The Guest', '2018'], 2018],
  [['Late Harvest 2018'], 2018],
  [['Médaille d’or 2022'], null],
  [['2020', 'Gold Medal', '2022'], 2020],
  [['Gold Medal 2022', '2020'], 2020],
  [['Pauillac', '1982'], 1982],
  [['Cuvée 1975'], null],
  [['Vintage 1985'], 1985],
  [['Grand Cru Classé en 1855'], null],
  [['Bouteille No 120194'], null],
  [['2031'], null],
])('findVintage(%j) in 2026 gives %s', (lines, vintage) => {
  expect(findVintageIn2026(lines)).toEqual({ vintage, isNonVintage: false });
});

test('findVintage ignores an old year in the small print of a crest', () => {
  expect(findVintageIn2026(['1976'], 0.2).vintage).toBeNull();
});

test('findVintage recognizes NV', () => {
  expect(findVintageIn2026(['Brut NV'])).toEqual({ vintage: null, isNonVintage: true });
});

test.each([
  [['13,5% vol.'], 13.5],
  [['750 ml ALC. 14% BY VOL'], 14],
  [['12.5%'], 12.5],
  [['85% Merlot 15% Malbec'], null],
  [['100%'], null],
  [['5%vol'], null],
  [['14-5% ALCOHOL'], null],
  [['ALC. 5% BY VOL'], 5],
  [['5,5% vol'], 5.5],
])('findAbv(%j) gives %s', (lines, abv) => {
  expect(findAbv(lines)).toBe(abv);
});
