import { z } from 'zod';

const UNIT_PATTERN = /^[$€£¥]\s*|\s*[$€£¥%]$/g;
/** Digits, optionally in groups of three, then at most two decimals after a point or a comma. */
const NUMBER_PATTERN = /^(\d+|[1-9]\d{0,2}(?:[,. ]\d{3})+)(?:[.,](\d{0,2}))?$/;

/** Parses "12.5", "12,50 €" or "1,200". Returns NaN for anything else. */
export function parseNumberText(text: string): number {
  const [, integerPart, decimals = ''] = NUMBER_PATTERN.exec(text.replace(UNIT_PATTERN, '')) ?? [];
  return integerPart ? Number(`${integerPart.replace(/\D/g, '')}.${decimals}`) : NaN;
}

/** Schema of a text field that is empty (null) or holds a number that `valueSchema` accepts. */
export function createOptionalNumberSchema(valueSchema: z.ZodType<number | null>, message: string) {
  return z
    .string()
    .trim()
    .transform(text => (text === '' ? null : parseNumberText(text)))
    .refine(value => valueSchema.safeParse(value).success, { message, abort: true });
}
