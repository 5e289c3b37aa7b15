import type { Services } from './services';
import { createSmtpMailService } from './smtpMail';

/** Creates the production adapters. Each reads its settings and loads its libraries on first use. */
export function createServices(): Services {
  return { mail: createSmtpMailService() };
}
