import { AppError } from '@corklight/core/errors';
import * as logger from 'firebase-functions/logger';
import type { z } from 'zod';

/** Returns the environment variable `name`. Logs the name and throws if it is unset or empty. */
export function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    logger.error(`Required setting ${name} is not set.`);
    throw new AppError('unavailable', `This service isn’t set up yet (${name} is missing).`);
  }
  return value;
}

/** Parses the environment variable `name`, as undefined if it is empty. Logs and throws if it is invalid. */
export function parseSetting<Schema extends z.ZodType>(
  name: string,
  schema: Schema,
): z.output<Schema> {
  const result = schema.safeParse(process.env[name] || undefined);
  if (!result.success) {
    logger.error(`Setting ${name} is invalid: ${result.error.issues[0]?.message}`);
    throw new AppError('unavailable', `This service isn’t set up yet (${name} isn’t valid).`);
  }
  return result.data;
}
