import { AppError } from '@corklight/core/errors';
import { logError } from '../platform/callable';
import { requireSetting } from '../platform/settings';
import type { MailService } from './mail';

const SMTP_TIMEOUT_MS = 10_000;

/** Sends through the server in the SMTP_URL setting, from the MAIL_FROM address. */
export function createSmtpMailService(): MailService {
  return {
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      const from = requireSetting('MAIL_FROM');
      const transport = createTransport({
        url: requireSetting('SMTP_URL'),
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      try {
        await transport.sendMail({ ...message, from });
      } catch (error) {
        logError('SMTP delivery failed', error);
        throw new AppError('unavailable', 'We couldn’t send the e-mail. Please try again shortly.');
      }
    },
  };
}
