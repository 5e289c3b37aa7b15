import { createPrivateWineFormSchema, toPrivateWineFormValues } from './privateWineForm';

const VALUES = { name: 'Uncle Leo', wineryName: '', vintage: '', abv: '', type: null, taste: null };

const parseForm = (values, evidence = {}) =>
  createPrivateWineFormSchema(evidence).parse({ ...VALUES, ...values });

test('the label text decides the style of a name that says nothing', () => {
  expect(parseForm({}, { labelText: 'Barolo DOCG' })).toMatchObject({
    name: 'Uncle Leo',
    type: 'red',
    country: 'Italy',
  });
});

test('a type is required when none can be estimated', () => {
  expect(() => parseForm({})).toThrow('Choose the type');
});

test('an adjusted taste replaces the estimate', () => {
  const taste = { sweetness: 5, acidity: 1, tannin: 2, body: 3 };
  expect(parseForm({ type: 'red', taste })).toMatchObject({ ...taste, isTasteEstimated: false });
});

test('editing the vintage keeps the style that came from the label', () => {
  const savedWine = parseForm({}, { labelText: 'Mosel Riesling Auslese' });
  const values = { ...toPrivateWineFormValues(savedWine), vintage: '2019' };
  expect(parseForm(values, { savedWine })).toEqual({ ...savedWine, vintage: 2019 });
});

test('correcting the name keeps the origin that came from the label', () => {
  const savedWine = parseForm({}, { labelText: 'Barolo DOCG' });
  const values = { ...toPrivateWineFormValues(savedWine), name: 'Uncle Leon' };
  expect(parseForm(values, { savedWine })).toEqual({ ...savedWine, name: 'Uncle Leon' });
});

test('a new name with its own style replaces the saved style', () => {
  const savedWine = parseForm({ name: 'Barolo' });
  const values = { ...toPrivateWineFormValues(savedWine), name: 'Rioja' };
  expect(parseForm(values, { savedWine }).country).toBe('Spain');
});
