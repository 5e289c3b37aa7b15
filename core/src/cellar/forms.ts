import { z } from 'zod';
import { MAX_DISLIKED_RATING } from '../advice/dislikeReasons';
import { pickTaste, tasteSchema } from '../taste';
import { formatVintage, vintageTextSchema, type Vintage } from '../vintage';
import type { WineSummary } from '../wine';
import { resolveTypedCurrency } from './currency';
import { createOptionalNumberSchema } from './numberText';
import {
  bottleFieldsSchema,
  collectionFieldsSchema,
  MAX_QUANTITY,
  tastingFieldsSchema,
  type BottleFields,
  type TastingFields,
} from './records';

export const STANDARD_SIZE_ML = 750;

type FormWine = Pick<WineSummary, 'id' | 'type' | 'isNonVintage'>;

/** An impossible year or date is refused as new input only, so that a stored one stays editable. */
interface FormContext<Fields> {
  /** `YYYY-MM-DD` in the member's time zone. */
  today: string;
  original?: Fields;
}

export function createVintageFieldSchema(currentYear: number, original?: Vintage) {
  return vintageTextSchema.refine(
    ({ vintage }) => vintage === null || vintage <= currentYear || vintage === original?.vintage,
    `A vintage can’t be later than ${currentYear}.`,
  );
}

const getYear = (date: string) => Number(date.slice(0, 4));

/** A sparkling or fortified wine without a year is a blend of years, so its vintage is NV. */
function completeVintage(vintage: Vintage, wine: FormWine): Vintage {
  const isBlendOfYears =
    wine.isNonVintage || wine.type === 'sparkling' || wine.type === 'fortified';
  return vintage.vintage === null && isBlendOfYears
    ? { vintage: null, isNonVintage: true }
    : vintage;
}

export function createQuantityTextSchema(maxQuantity: number) {
  const message = `Enter a whole number from 1 to ${maxQuantity}.`;
  return z
    .string()
    .trim()
    .regex(/^\d+$/, message)
    .transform(Number)
    .refine(quantity => quantity >= 1 && quantity <= maxQuantity, message);
}

const { shape: bottleShape } = bottleFieldsSchema;
const yearTextSchema = createOptionalNumberSchema(
  bottleShape.drinkBy,
  'Enter a year such as 2030.',
);
const amountTextSchema = createOptionalNumberSchema(
  bottleShape.price,
  'Enter a price such as 14.50.',
);

const YEAR_ORDER_RULES = [
  { earlier: 'vintage', later: 'drinkFrom', message: 'This can’t be before the vintage.' },
  { earlier: 'vintage', later: 'drinkBy', message: 'This can’t be before the vintage.' },
  { earlier: 'drinkFrom', later: 'drinkBy', message: 'This can’t be before the first year.' },
] as const;

function checkYearOrder(
  fields: BottleFields,
  original: BottleFields | undefined,
  context: z.RefinementCtx,
): void {
  for (const { earlier, later, message } of YEAR_ORDER_RULES) {
    const isStored = fields[earlier] === original?.[earlier] && fields[later] === original[later];
    if (!isStored && (fields[earlier] ?? 0) > (fields[later] ?? Infinity)) {
      context.addIssue({ code: 'custom', path: [later], message });
    }
  }
}

/** Converts the values of the bottle form to the fields of a bottle of `wine`. */
export function createBottleFormSchema(
  wine: FormWine,
  { today, original }: FormContext<BottleFields>,
) {
  const valuesSchema = bottleFieldsSchema
    .pick({ collectionId: true, location: true, purchaseDate: true, note: true })
    .extend({
      quantity: createQuantityTextSchema(MAX_QUANTITY),
      vintage: createVintageFieldSchema(getYear(today), original),
      sizeMl: createOptionalNumberSchema(bottleShape.sizeMl, 'Enter the size in ml, such as 620.'),
      price: amountTextSchema,
      valuation: amountTextSchema,
      currency: bottleShape.currency.unwrap(),
      drinkFrom: yearTextSchema,
      drinkBy: yearTextSchema,
    });
  return z
    .transform((values: z.input<typeof valuesSchema>) => ({
      ...values,
      currency: resolveTypedCurrency(values.price + values.valuation, values.currency),
    }))
    .pipe(valuesSchema)
    .transform((values, context) => {
      const hasAmount = values.price !== null || values.valuation !== null;
      const fields: BottleFields = {
        ...values,
        ...completeVintage(values.vintage, wine),
        currency: hasAmount ? values.currency : (original?.currency ?? null),
        drunkOn: original?.drunkOn ?? [],
        wineId: wine.id,
      };
      checkYearOrder(fields, original, context);
      return fields;
    });
}
export type BottleFormValues = z.input<ReturnType<typeof createBottleFormSchema>>;

/** `usualCurrency` is proposed for a bottle that has no amount yet. */
export function toBottleFormValues(
  bottle: Partial<BottleFields> & Pick<BottleFields, 'collectionId'>,
  usualCurrency: string | null = null,
): BottleFormValues {
  const { vintage = null, isNonVintage = false, sizeMl = STANDARD_SIZE_ML } = bottle;
  const price = bottle.price?.toFixed(2) ?? '';
  const valuation = bottle.valuation?.toFixed(2) ?? '';
  return {
    collectionId: bottle.collectionId,
    quantity: String(bottle.quantity ?? 1),
    vintage: formatVintage({ vintage, isNonVintage }),
    sizeMl: String(sizeMl ?? ''),
    price,
    valuation,
    currency: bottle.currency ?? (price || valuation ? null : usualCurrency),
    location: bottle.location ?? '',
    drinkFrom: String(bottle.drinkFrom ?? ''),
    drinkBy: String(bottle.drinkBy ?? ''),
    purchaseDate: bottle.purchaseDate ?? null,
    note: bottle.note ?? '',
  };
}

const { shape: tastingShape } = tastingFieldsSchema;

/** The values of the tasting form, valid or not. */
export const tastingFormValuesSchema = z.object({
  rating: z.number(),
  dislikeReason: tastingShape.dislikeReason.unwrap(),
  flavors: tastingShape.flavors.unwrap(),
  taste: tasteSchema,
  notes: z.string(),
  tastedOn: z.string(),
  vintage: z.string(),
});
export type TastingFormValues = z.infer<typeof tastingFormValuesSchema>;

/** Converts the values of the tasting form to the fields of a tasting of `wine`. */
export function createTastingFormSchema(
  wine: FormWine,
  { today, original }: FormContext<TastingFields>,
) {
  return tastingFormValuesSchema
    .extend({
      rating: tastingShape.rating,
      notes: tastingShape.notes,
      tastedOn: tastingShape.tastedOn.refine(
        date => date <= today || date === original?.tastedOn,
        'A tasting can’t be in the future.',
      ),
      vintage: createVintageFieldSchema(getYear(today), original),
    })
    .transform(({ taste, vintage, ...values }): TastingFields => ({
      ...values,
      ...pickTaste(taste),
      ...completeVintage(vintage, wine),
      dislikeReason: values.rating <= MAX_DISLIKED_RATING ? values.dislikeReason : null,
      wineId: wine.id,
    }));
}

export function toTastingFormValues(tasting: TastingFields): TastingFormValues {
  return tastingFormValuesSchema.parse({
    ...tasting,
    taste: pickTaste(tasting),
    vintage: formatVintage(tasting),
  });
}

export function createCollectionFormSchema(otherNames: string[]) {
  return z.object({
    name: collectionFieldsSchema.shape.name.refine(
      name => !otherNames.some(otherName => otherName.toLowerCase() === name.toLowerCase()),
      'You already have a collection with this name.',
    ),
  });
}
