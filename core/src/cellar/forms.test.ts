import { buildWine } from '../../../test/support/catalog';
import { buildBottle, buildTasting } from '../../../test/support/cellarRecords';
import { pickTaste } from '../taste';
import { formatVintage } from '../vintage';
import {
  createBottleFormSchema,
  createCollectionFormSchema,
  createTastingFormSchema,
  toBottleFormValues,
  toTastingFormValues,
} from './forms';
import { bottleFieldsSchema } from './records';

const redWine = buildWine({ id: 'wine' });

const today = '2026-03-01';

function parseBottleForm(values, { wine = redWine, original } = {}) {
  return createBottleFormSchema(wine, { today, original }).safeParse({
    ...toBottleFormValues({ collectionId: 'gifts' }),
    ...values,
  });
}

test.each([
  ['sparkling', 'NV'],
  ['red', ''],
])('a %s wine with no year saves and shows "%s"', (type, expected) => {
  expect(formatVintage(parseBottleForm({}, { wine: buildWine({ type }) }).data)).toBe(expected);
});

test.each([
  ['12.5', 12.5],
  ['12,50 €', 12.5],
  ['$1,200', 1200],
  ['1.200,75', 1200.75],
  [' ', null],
])('the price "%s" is %s', (price, expected) => {
  expect(parseBottleForm({ price }).data.price).toBe(expected);
});

test.each([
  ['quantity', '0'],
  ['quantity', '1000'],
  ['quantity', '1.5'],
  ['price', '-3'],
  ['price', 'cheap'],
  ['vintage', '15'],
  ['vintage', '2099'],
  ['vintage', '2027'],
  ['sizeMl', '1.5'],
  ['drinkBy', '30'],
  ['location', 'x'.repeat(101)],
])('an invalid %s gets an error beside its field (%#)', (name, value) => {
  expect(parseBottleForm({ [name]: value }).error.issues).toMatchObject([{ path: [name] }]);
});

test('a drink window cannot end before it starts', () => {
  const { error } = parseBottleForm({ drinkFrom: '2030', drinkBy: '2028' });
  expect(error.issues).toMatchObject([{ path: ['drinkBy'] }]);
});

test('"drink by" cannot be before the vintage', () => {
  const { error } = parseBottleForm({ vintage: '2020', drinkBy: '2018' });
  expect(error.issues).toMatchObject([{ path: ['drinkBy'] }]);
});

test('a stored bottle with impossible years can still be edited', () => {
  const original = buildBottle({ vintage: 2099, drinkFrom: 2030, drinkBy: 2018 });
  const values = { ...toBottleFormValues(original), location: 'Rack B' };
  expect(parseBottleForm(values, { original }).data).toMatchObject({ location: 'Rack B' });
});

test('any size can be typed', () => {
  expect(parseBottleForm({ sizeMl: '620' }).data.sizeMl).toBe(620);
});

test.each([
  ['12,50 €', 'USD', 'EUR'],
  ['$20', 'CAD', 'CAD'],
  ['20', 'CHF', 'CHF'],
  ['', 'USD', null],
])('the price "%s" with %s chosen is saved in %s', (price, currency, expected) => {
  expect(parseBottleForm({ price, currency }).data.currency).toBe(expected);
});

test('saving an unchanged form changes no field', () => {
  const bottle = buildBottle({
    vintage: 2015,
    price: 9.9,
    sizeMl: null,
    drinkBy: 2030,
    purchaseDate: '2026-03-01',
  });
  expect(parseBottleForm(toBottleFormValues(bottle)).data).toEqual(
    bottleFieldsSchema.parse(bottle),
  );
});

describe('the tasting form', () => {
  const values = {
    taste: pickTaste(redWine),
    vintage: '',
    notes: '',
    tastedOn: today,
    flavors: [],
    dislikeReason: null,
  };
  const schema = createTastingFormSchema(redWine, { today });

  test('accepts stars and nothing else', () => {
    expect(schema.parse({ ...values, rating: 4 })).toMatchObject({ rating: 4, body: redWine.body });
  });

  test('refuses a date in the future', () => {
    expect(() => schema.parse({ ...values, rating: 4, tastedOn: '2026-03-02' })).toThrow('future');
  });

  test('keeps a stored date in the future', () => {
    const original = buildTasting({ tastedOn: '2099-01-01' });
    const editSchema = createTastingFormSchema(redWine, { today, original });
    expect(editSchema.parse(toTastingFormValues(original)).tastedOn).toBe('2099-01-01');
  });

  test.each([
    [2, 'sour'],
    [3, null],
  ])('at %i stars stores the reason %s', (rating, expected) => {
    expect(schema.parse({ ...values, rating, dislikeReason: 'sour' }).dislikeReason).toBe(expected);
  });

  test('requires stars', () => {
    expect(() => schema.parse({ ...values, rating: 0 })).toThrow('Tap a star');
  });
});

test.each(['', 'x'.repeat(41), ' my CELLAR '])('the collection name "%s" is refused', name => {
  expect(createCollectionFormSchema(['My cellar']).safeParse({ name }).success).toBe(false);
});
