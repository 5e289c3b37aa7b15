import type { MailService } from './mail';

/** The external services that an entry point passes to `createFunctions`. */
export interface Services {
  mail: MailService;
}
