import { z } from 'zod';

export const TASTE_AXES = ['sweetness', 'acidity', 'tannin', 'body'] as const;
export type TasteAxis = (typeof TASTE_AXES)[number];

const tasteValueSchema = z.number().min(1).max(5);

export const tasteSchema = z.object({
  sweetness: tasteValueSchema,
  acidity: tasteValueSchema,
  tannin: tasteValueSchema,
  body: tasteValueSchema,
});
export type Taste = z.infer<typeof tasteSchema>;

export function toTenths(value: number): number {
  return Math.round(value * 10);
}

function roundTasteValue(value: number): number {
  return Math.min(50, Math.max(10, toTenths(value))) / 10;
}

/** Builds a taste from `getValue`, with each value clamped to 1–5 and rounded to one decimal. */
export function createTaste(getValue: (axis: TasteAxis) => number): Taste {
  return {
    sweetness: roundTasteValue(getValue('sweetness')),
    acidity: roundTasteValue(getValue('acidity')),
    tannin: roundTasteValue(getValue('tannin')),
    body: roundTasteValue(getValue('body')),
  };
}

/** Copies the four taste values out of a larger record. */
export function pickTaste(source: Taste): Taste {
  return createTaste(axis => source[axis]);
}

/** round(100 × (1 − Σ|a − b| / 16)), in integer tenths because floats misround halves. */
export function calculateMatchScore(first: Taste, second: Taste): number {
  const distance =
    Math.abs(toTenths(first.sweetness) - toTenths(second.sweetness)) +
    Math.abs(toTenths(first.acidity) - toTenths(second.acidity)) +
    Math.abs(toTenths(first.tannin) - toTenths(second.tannin)) +
    Math.abs(toTenths(first.body) - toTenths(second.body));
  return Math.floor((5 * (160 - distance) + 4) / 8);
}

/** round(0.7 × palateScore + 0.3 × pairingFit), for integer inputs of 0–100. */
export function calculateMealScore(palateScore: number, pairingFit: number): number {
  return Math.floor((7 * palateScore + 3 * pairingFit + 5) / 10);
}
