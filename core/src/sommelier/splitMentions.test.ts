import { splitMentions } from './splitMentions';

test('a title that extends another links its own wine', () => {
  const wine = { wineryName: 'Muga', name: 'Rioja' };
  const reserva = { wineryName: 'Muga', name: 'Rioja (Reserva)' };
  expect(
    splitMentions({ text: 'Muga Rioja (Reserva) or Muga Rioja', wines: [wine, reserva] }),
  ).toEqual([
    { text: 'Muga Rioja (Reserva)', wine: reserva },
    { text: ' or ' },
    { text: 'Muga Rioja', wine },
  ]);
});
