import { parseTextPage } from '../../../../../test/support/textBoxes';

it.each([
  ['Altamira] Merlot', 'Altamira Merlot'],
  ['Altamira Merlot }', 'Altamira Merlot'],
  ['Altamira Merlot (Chile', 'Altamira Merlot Chile'],
  ['Altamira Merlot (Chile)', 'Altamira Merlot (Chile)'],
])('names the entry "%s" "%s"', (text, expected) => {
  const [entry] = parseTextPage(`#Reds\n${text.padEnd(40)}30\n${'Catena Malbec'.padEnd(40)}34`);
  expect(entry.name).toBe(expected);
});

it.each(['Sweet and honeyed', 'Dry, steely'])(
  'reads "%s" under a name as its description',
  note => {
    const [entry] = parseTextPage(`
    #Whites
    Orvane Riesling 2021        30
    ${note}

    Belmondo Chardonnay 2022    34
    Rich and buttery with vanilla notes
  `);
    expect(entry).toMatchObject({ name: 'Orvane Riesling', description: note });
  },
);
