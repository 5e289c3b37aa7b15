import { z } from 'zod';

const confirmationRequestSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('tokens'), wineId: z.string(), ticketId: z.string() }),
  z.object({ kind: z.literal('barcode'), wineId: z.string(), barcode: z.string() }),
]);
export type ConfirmationRequest = z.infer<typeof confirmationRequestSchema>;

export const scanConfirmationsFormat = {
  name: 'scanConfirmations',
  schema: z.object({ requests: z.array(confirmationRequestSchema) }),
};
