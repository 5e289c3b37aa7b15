import { createTextBoxes } from '../../../../../test/support/textBoxes';
import { parsePage } from '../parsePage';

function readNames(page) {
  return parsePage(createTextBoxes(page)).map(({ name }) => name);
}

it('finds no wine on a food menu that mentions wines', () => {
  expect(
    readNames(`
    Beef braised in Barolo     28
    Mussels in white wine      19
    Burrata                    14
  `),
  ).toEqual([]);
});

it('finds no wine among cocktails that contain one', () => {
  expect(
    readNames(`
    #Cocktails
    *Sunset                       14
    ~gin, lemon, prosecco
    *Champagne Cocktail           16
    ~champagne, cognac, sugar
  `),
  ).toEqual([]);
});

it('drops a beer section between two wine sections', () => {
  expect(
    readNames(`
    #Whites
    Altamira      30

    #Beers
    Peroni        6

    #Reds
    Belmondo      32
  `),
  ).toEqual(['Altamira', 'Belmondo']);
});

it('keeps a Champagne that is listed with aperitifs', () => {
  expect(
    readNames(`
    #Aperitifs
    Pastis                 5
    Coupe de Champagne     12
    Kir royal              13
  `),
  ).toEqual(['Coupe de Champagne']);
});

it('keeps a wine whose name has a word for food', () => {
  expect(readNames('Lobster Reef Sauvignon Blanc 2022     34')).toHaveLength(1);
});

it('drops a fee under the last wine', () => {
  expect(readNames('#Reds\nMuga Rioja      30\nCorkage         15')).toEqual(['Muga Rioja']);
});
