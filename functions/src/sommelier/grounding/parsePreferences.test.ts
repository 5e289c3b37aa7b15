import { parsePreferences } from './parsePreferences';
import { getTraitKey } from './traits';

test.each([
  ['a not too sweet white', 'white', ['sweet']],
  ['I hate oak', '', ['oaky']],
  ['I hate wines with oak', '', ['oaky']],
  ['i hate oak give me a white', 'white', ['oaky']],
  ['I don’t like sweet reds', '', ['red,sweet']],
  ['no bubbles or rosé', '', ['sparkling', 'rose']],
  ['anything but merlot', '', ['Merlot']],
  ['I like reds but not Shiraz', 'red', ['Syrah']],
  ['reds give me a headache', '', ['red']],
  ['I don’t know much about red wine', 'red', []],
  ['a chardonay or a reisling', 'Chardonnay,Riesling', []],
  ['I have not tried Malbec', 'Malbec', []],
  ['Can’t get enough Malbec', 'Malbec', []],
  ['A red that won’t give me a headache', 'red', []],
  ['What’s a no-fuss red?', 'red', []],
  ['Doesn’t drink anything but red', 'red', []],
  ['Dislikes reds except Pinot Noir', 'Pinot Noir', []],
  ['Dislikes sweet wines', '', ['sweet']],
])('"%s" requests "%s" and avoids %j', (text, requested, avoided) => {
  const preferences = parsePreferences(text);
  expect([getTraitKey(preferences.requested), preferences.avoided.map(getTraitKey)]).toEqual([
    requested,
    avoided,
  ]);
});

test.each([
  ['an Italian red', 'Italy,red', []],
  ['wine for Italian food', '', ['italian']],
  ['a spicy red', 'peppery,red', []],
  ['I’m making red curry', '', ['curry']],
  ['a red with white fish', 'red', ['white fish']],
  ['wat goes wit stake', '', ['steak']],
  ['I don’t eat steak', '', []],
])('"%s" requests "%s" with the foods %j', (text, requested, foods) => {
  const preferences = parsePreferences(text);
  expect([getTraitKey(preferences.requested), preferences.foods.map(food => food.name)]).toEqual([
    requested,
    foods,
  ]);
});
