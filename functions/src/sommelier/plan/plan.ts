import { z } from 'zod';

/** Each is a key of the catalog search's TRAITS_BY_PHRASE. */
// prettier-ignore
export const PLAN_TRAITS = [
  'red', 'white', 'rose', 'sparkling', 'dessert', 'fortified', 'dry', 'off dry', 'sweet', 'light',
  'bold', 'crisp', 'smooth', 'tannic', 'fruity', 'oaky', 'buttery', 'smoky', 'peppery', 'earthy',
  'floral', 'citrusy',
] as const;
export type PlanTrait = (typeof PLAN_TRAITS)[number];

export const OCCASIONS = [
  'celebration',
  'gift',
  'hostGift',
  'party',
  'date',
  'hotWeather',
  'coldWeather',
  'cooking',
] as const;
export type Occasion = (typeof OCCASIONS)[number];

export const CELLAR_ORDERS = [
  'best',
  'dueFirst',
  'dueLast',
  'oldest',
  'youngest',
  'priciest',
  'cheapest',
] as const;
export type CellarOrder = (typeof CELLAR_ORDERS)[number];

export const MAX_PLAN_TEXT_LENGTH = 120;
export const MAX_PLAN_TEXT_COUNT = 3;
export const MAX_PLAN_KIND_COUNT = 16;

const textSchema = z.string().max(MAX_PLAN_TEXT_LENGTH);
const textsSchema = z.array(textSchema).max(MAX_PLAN_TEXT_COUNT);
const priceSchema = z.int().min(0).max(99_999).nullable();

/** The wines that have `name` (a grape, place, style or brand; may be empty) and all of `traits`. */
const wineKindSchema = z.object({ name: textSchema, traits: z.array(z.enum(PLAN_TRAITS)).max(5) });
export type WineKind = z.infer<typeof wineKindSchema>;
const wineKindsSchema = z.array(wineKindSchema).max(MAX_PLAN_KIND_COUNT);

/** What the model decided that the server should look up. `planInstructions.ts` explains each field. */
export const planSchema = z.object({
  source: z.enum(['catalog', 'cellar', 'both', 'none']),
  cellarOrder: z.enum(CELLAR_ORDERS),
  styles: wineKindsSchema,
  exclusions: wineKindsSchema,
  likes: wineKindsSchema,
  dishes: textsSchema,
  minPriceUsd: priceSchema,
  maxPriceUsd: priceSchema,
  alcohol: z.enum(['any', 'low', 'free']),
  occasion: z.enum(OCCASIONS).nullable(),
  recipient: z.enum(['member', 'other']),
  resembles: textSchema.nullable(),
  isCheaper: z.boolean(),
  skipsEarlierWines: z.boolean(),
  askedWines: textsSchema,
  askedStyles: textsSchema,
  guideTopics: textsSchema,
  fact: z
    .object({ text: textSchema, quote: textSchema, replaces: textSchema.nullable() })
    .nullable(),
});
export type Plan = z.infer<typeof planSchema>;
export type PlannedFact = NonNullable<Plan['fact']>;

export const EMPTY_PLAN: Plan = {
  source: 'none',
  cellarOrder: 'best',
  styles: [],
  exclusions: [],
  likes: [],
  dishes: [],
  minPriceUsd: null,
  maxPriceUsd: null,
  alcohol: 'any',
  occasion: null,
  recipient: 'member',
  resembles: null,
  isCheaper: false,
  skipsEarlierWines: false,
  askedWines: [],
  askedStyles: [],
  guideTopics: [],
  fact: null,
};

/** Offers the member's picks and cellar. It replaces a plan that the model failed to make. */
export const FALLBACK_PLAN: Plan = { ...EMPTY_PLAN, source: 'both' };

export function formatWineKind({ name, traits }: WineKind): string {
  return [...traits, name].join(' ').trim();
}

export function searchesCellar({ source }: Plan): boolean {
  return source === 'cellar' || source === 'both';
}
