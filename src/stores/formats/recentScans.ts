import { z } from 'zod';

export const recentScansFormat = {
  name: 'recentScans',
  schema: z.object({ wineIds: z.array(z.string()) }),
};
