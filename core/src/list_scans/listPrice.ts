import { z } from 'zod';

/** `half` is any bottle that is smaller than the standard one, and `magnum` any that is larger. */
export const servingKindSchema = z.enum(['glass', 'carafe', 'half', 'bottle', 'magnum']);
export type ServingKind = z.infer<typeof servingKindSchema>;

/** One price of a list entry, and what it buys. */
export const listPriceSchema = z.object({
  amount: z.number(),
  serving: servingKindSchema,
  /** Null unless the list prints a volume. */
  volumeMl: z.number().nullable(),
  /** `volumeMl` in the list's own unit, such as `5 oz`, `175 ml` or `0.2 l`. */
  volumeText: z.string().nullable(),
});
export type ListPrice = z.infer<typeof listPriceSchema>;
