import { parseTextPage } from '../../../../../test/support/textBoxes';

function parsePageEndingWith(lastLine) {
  return parseTextPage(`
    #Reds
    Muga Rioja                                        9 / 36
    Catena Malbec                                     11 / 44
    ~${lastLine}
  `);
}

it.each([
  'Corkage $25 per bottle',
  'BYO Tuesday $15 per bottle.',
  'Make any glass a large for $4 extra',
  'Happy Hour Until 6pm House Red $5',
  '$2 off all wines by the glass',
  'All bottles under $60 are half price',
])('takes neither a wine nor a price from "%s"', notice => {
  expect(parsePageEndingWith(notice).at(-1)).toMatchObject({
    name: 'Catena Malbec',
    amounts: [11, 44],
  });
});

it('takes no description from a fee', () => {
  const entries = parsePageEndingWith('A 10% surcharge applies on public holidays');
  expect(entries.at(-1).description).toBeNull();
});

it('keeps a tasting note that has a word of notices', () => {
  const note = 'Goes with anything from fish pie to Sunday roast';
  expect(parsePageEndingWith(note).at(-1).description).toBe(note);
});
