import { splitMentions } from './splitMentions';

test('a title that extends another links its own wine', () => {
  const wine = { wineryName: 'Muga', name: 'Rioja' };
  const reserva = { wineryName: 'Muga', name: 'Rioja (Reserva)' };
  expect(
    splitMentions({
      text: 'Muga Rioja (Reserva) or Muga Rioja',
      wines: [wine, reserva],
      links: [],
    }),
  ).toEqual([
    { text: 'Muga Rioja (Reserva)', wine: reserva },
    { text: ' or ' },
    { text: 'Muga Rioja', wine },
  ]);
});

test('only the first mention of a page is linked', () => {
  const link = { kind: 'style', id: 'malbec', title: 'Malbec' };
  expect(splitMentions({ text: 'Malbec is Malbec', wines: [], links: [link] })).toEqual([
    { text: 'Malbec', link },
    { text: ' is ' },
    { text: 'Malbec' },
  ]);
});
