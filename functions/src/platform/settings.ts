import { AppError } from '@corklight/core/errors';
import * as logger from 'firebase-functions/logger';

/** Returns the environment variable `name`. Logs the name and throws if it is unset or empty. */
export function requireSetting(name: string): string {
  const value = process.env[name];
  if (!value) {
    logger.error(`Required setting ${name} is not set.`);
    throw new AppError('unavailable', `This service isn’t set up yet (${name} is missing).`);
  }
  return value;
}
