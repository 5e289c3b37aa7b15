import { z } from 'zod';

export const keptPhotosFormat = {
  name: 'keptPhotos',
  schema: z.object({ label: z.array(z.string()), list: z.array(z.string()), meal: z.string() }),
};
