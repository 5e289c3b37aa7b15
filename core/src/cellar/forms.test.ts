import { buildWine } from '../../../test/support/catalog';
import { buildBottle } from '../../../test/support/cellarRecords';
import { pickTaste } from '../taste';
import { formatVintage } from '../vintage';
import {
  createBottleFormSchema,
  createCollectionFormSchema,
  createTastingFormSchema,
  toBottleFormValues,
} from './forms';
import { bottleFieldsSchema } from './records';

const redWine = buildWine({ id: 'wine' });

function parseBottleForm(values, wine = redWine) {
  return createBottleFormSchema(wine).safeParse({
    ...toBottleFormValues({ collectionId: 'gifts' }),
    ...values,
  });
}

test.each([
  ['sparkling', 'NV'],
  ['red', ''],
])('a %s wine with no year saves and shows "%s"', (type, expected) => {
  expect(formatVintage(parseBottleForm({}, buildWine({ type })).data)).toBe(expected);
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
  ['drinkBy', '30'],
  ['location', 'x'.repeat(101)],
])('an invalid %s gets an error beside its field (%#)', (name, value) => {
  expect(parseBottleForm({ [name]: value }).error.issues).toMatchObject([{ path: [name] }]);
});

test('a drink window cannot end before it starts', () => {
  const { error } = parseBottleForm({ drinkFrom: '2030', drinkBy: '2028' });
  expect(error.issues).toMatchObject([{ path: ['drinkBy'] }]);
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
  const values = { taste: pickTaste(redWine), vintage: '', notes: '', tastedOn: '2026-03-01' };
  const schema = createTastingFormSchema(redWine);

  test('accepts stars and nothing else', () => {
    expect(schema.parse({ ...values, rating: 4 })).toMatchObject({ rating: 4, body: redWine.body });
  });

  test('requires stars', () => {
    expect(() => schema.parse({ ...values, rating: 0 })).toThrow('Tap a star');
  });
});

test.each(['', 'x'.repeat(41), ' my CELLAR '])('the collection name "%s" is refused', name => {
  expect(createCollectionFormSchema(['My cellar']).safeParse({ name }).success).toBe(false);
});
