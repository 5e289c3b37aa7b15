import { z } from 'zod';

const layoutSchema = z.enum(['grid', 'list']);

export const recordLayoutsFormat = {
  name: 'recordLayouts',
  schema: z.object({ cellar: layoutSchema, journal: layoutSchema }),
};
