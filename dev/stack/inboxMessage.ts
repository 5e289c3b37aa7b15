/** The path at which the inbox and the web server list messages, newest first. */
export const INBOX_PATH = '/__inbox';

export interface InboxMessage {
  id: string;
  /** The recipients in the SMTP envelope. */
  recipients: string[];
  subject: string;
  text: string;
  receivedAt: number;
}

export function findEmailCode(message: InboxMessage): string | undefined {
  return message.text.match(/\b\d{6}\b/)?.[0];
}
