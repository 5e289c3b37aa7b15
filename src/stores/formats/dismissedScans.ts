import { z } from 'zod';

export const dismissedScansFormat = {
  name: 'dismissedScans',
  schema: z.object({ wineIds: z.array(z.string()) }),
};
