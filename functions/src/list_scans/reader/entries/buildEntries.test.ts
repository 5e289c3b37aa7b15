import { parseTextPage } from '../../../../../test/support/textBoxes';

it.each([
  ['Altamira] Merlot', 'Altamira Merlot'],
  ['Altamira Merlot }', 'Altamira Merlot'],
  ['Altamira Merlot (Chile', 'Altamira Merlot Chile'],
  ['Altamira Merlot (Chile)', 'Altamira Merlot (Chile)'],
  ['Altamira (13.5% ABV) Merlot', 'Altamira Merlot'],
  ['Altamira 0.5% ABV Merlot', 'Altamira 0.5% ABV Merlot'],
  ['2019 Ft. Ross Pinot Noir', 'Ft. Ross Pinot Noir'],
])('names the entry "%s" "%s"', (text, expected) => {
  const [entry] = parseTextPage(`#Reds\n${text.padEnd(40)}30\n${'Catena Malbec'.padEnd(40)}34`);
  expect(entry.name).toBe(expected);
});

it.each(['Sweet and honeyed', 'Dry, steely', 'Grown on slate at 1,200 ft'])(
  'reads "%s" under a name as its description',
  note => {
    const [entry] = parseTextPage(`
    #Whites
    Orvane Riesling 2021            30
    ${note}

    Belmondo Chardonnay 2022        34
    Rich and buttery with vanilla notes
  `);
    expect(entry).toMatchObject({ name: 'Orvane Riesling', description: note });
  },
);

it('takes no style from the village of a producer', () => {
  const [entry] = parseTextPage(`
    *Domaine Orvane, Meursault
    Corton-Charlemagne 2020          480

    *Domaine Belmondo, Viviers
    Chablis 2021                     90
  `);
  expect(entry.styleText).toBe('corton charlemagne');
});
