import { z } from 'zod';

export const scanPhotoChoiceFormat = {
  name: 'scanPhotoChoice',
  schema: z.object({ keepsScanPhotos: z.boolean().nullable() }),
};
