import { z } from 'zod';
import { idSchema } from '../primitives';
import { syncedRecordSchema } from './syncedRecord';

/** 60 KB of JPEG. firestore.rules has the same limit. */
export const MAX_PHOTO_BASE64_LENGTH = 80_000;
const JPEG_BASE64_PREFIX = '/9j/';

/** The id of a photo in both `winePhotos` and `winePhotoFiles`. A member has one photo a wine. */
export function getWinePhotoId(userId: string, wineId: string): string {
  return `${userId}_${wineId}`;
}

/** A `winePhotos/{id}` document. Devices sync it, and download its image only to show it. */
export const winePhotoSchema = syncedRecordSchema.extend({
  wineId: idSchema,
  /** Identifies the image. A replacement has a new one. */
  fileId: idSchema,
});
export type WinePhoto = z.infer<typeof winePhotoSchema>;

/** A `winePhotoFiles/{id}` document. It exists while its `winePhotos` record is live. */
export const winePhotoFileSchema = winePhotoSchema
  .pick({ userId: true, wineId: true, fileId: true })
  .extend({ base64: z.base64().max(MAX_PHOTO_BASE64_LENGTH).startsWith(JPEG_BASE64_PREFIX) });
export type WinePhotoFile = z.infer<typeof winePhotoFileSchema>;
