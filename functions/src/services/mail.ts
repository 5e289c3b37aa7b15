export interface MailMessage {
  to: string;
  subject: string;
  text: string;
}

export interface MailService {
  /** Resolves once the mail server accepts `message`. Rejects with an `unavailable` AppError. */
  sendMail(message: MailMessage): Promise<void>;
}
