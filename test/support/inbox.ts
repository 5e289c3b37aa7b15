import { getOrigin } from '../../dev/stack/addresses';
import { findEmailCode, INBOX_PATH, type InboxMessage } from '../../dev/stack/inboxMessage';
import { ports } from './environment';
import { waitUntil } from './waitUntil';

/** Returns the messages delivered to `email`, newest first. */
export async function readMessages(email: string): Promise<InboxMessage[]> {
  const query = new URLSearchParams({ to: email });
  const response = await fetch(`${getOrigin(ports.inbox)}${INBOX_PATH}?${query}`);
  return response.json();
}

/** Waits until `email` has a message, and returns the code in the newest one. */
export function readLatestCode(email: string): Promise<string> {
  return waitUntil(async () => {
    const [message] = await readMessages(email);
    return message && findEmailCode(message);
  });
}
