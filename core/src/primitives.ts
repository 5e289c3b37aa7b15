import { z } from 'zod';

/** A document id that is safe as one segment of a Firestore path. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,199}$/, 'That id isn’t valid.');

const firestoreTimestampSchema = z.custom<{ toMillis(): number }>(
  value => typeof value === 'object' && value !== null && 'toMillis' in value,
);

/** Accepts epoch milliseconds or a Timestamp of either Firestore SDK; outputs epoch milliseconds. */
export const timestampSchema = z.union([
  z.number(),
  firestoreTimestampSchema.transform(timestamp => timestamp.toMillis()),
]);

/** A `YYYY-MM-DD` date in the member's own time zone. */
export const calendarDateSchema = z.iso.date();

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
