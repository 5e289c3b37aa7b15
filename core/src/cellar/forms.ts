import { z } from 'zod';
import { pickTaste, tasteSchema } from '../taste';
import { formatVintage, vintageTextSchema, type Vintage } from '../vintage';
import type { WineSummary } from '../wine';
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

/** Converts the values of the bottle form to the fields of a bottle of `wine`. */
export function createBottleFormSchema(wine: FormWine) {
  return bottleFieldsSchema
    .pick({ collectionId: true, sizeMl: true, location: true, purchaseDate: true, note: true })
    .extend({
      quantity: createQuantityTextSchema(MAX_QUANTITY),
      vintage: vintageTextSchema,
      price: createOptionalNumberSchema(bottleShape.price, 'Enter a price such as 14.50.'),
      drinkFrom: yearTextSchema,
      drinkBy: yearTextSchema,
    })
    .refine(({ drinkFrom, drinkBy }) => (drinkFrom ?? 0) <= (drinkBy ?? Infinity), {
      path: ['drinkBy'],
      message: 'This can’t be before the first year.',
    })
    .transform((values): BottleFields => ({
      ...values,
      ...completeVintage(values.vintage, wine),
      valuation: null,
      currency: null,
      drunkOn: [],
      wineId: wine.id,
    }));
}
export type BottleFormValues = z.input<ReturnType<typeof createBottleFormSchema>>;

export function toBottleFormValues(
  bottle: Partial<BottleFields> & Pick<BottleFields, 'collectionId'>,
): BottleFormValues {
  const { vintage = null, isNonVintage = false, sizeMl = STANDARD_SIZE_ML } = bottle;
  return {
    collectionId: bottle.collectionId,
    quantity: String(bottle.quantity ?? 1),
    vintage: formatVintage({ vintage, isNonVintage }),
    sizeMl,
    price: bottle.price?.toFixed(2) ?? '',
    location: bottle.location ?? '',
    drinkFrom: String(bottle.drinkFrom ?? ''),
    drinkBy: String(bottle.drinkBy ?? ''),
    purchaseDate: bottle.purchaseDate ?? null,
    note: bottle.note ?? '',
  };
}

/** Converts the values of the tasting form to the fields of a tasting of `wine`. */
export function createTastingFormSchema(wine: FormWine) {
  return tastingFieldsSchema
    .pick({ rating: true, notes: true, tastedOn: true })
    .extend({ taste: tasteSchema, vintage: vintageTextSchema })
    .transform(({ taste, vintage, ...values }): TastingFields => ({
      ...values,
      ...pickTaste(taste),
      flavors: [],
      dislikeReason: null,
      ...completeVintage(vintage, wine),
      wineId: wine.id,
    }));
}
export type TastingFormValues = z.input<ReturnType<typeof createTastingFormSchema>>;

export function toTastingFormValues(tasting: TastingFields): TastingFormValues {
  const { rating, notes, tastedOn } = tasting;
  return { rating, notes, tastedOn, taste: pickTaste(tasting), vintage: formatVintage(tasting) };
}

export function createCollectionFormSchema(otherNames: string[]) {
  return z.object({
    name: collectionFieldsSchema.shape.name.refine(
      name => !otherNames.some(otherName => otherName.toLowerCase() === name.toLowerCase()),
      'You already have a collection with this name.',
    ),
  });
}
