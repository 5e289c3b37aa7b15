import { useQuery } from '@tanstack/react-query';
import { findEmailCode, INBOX_PATH, type InboxMessage } from '../../stack/inboxMessage';
import { CopyButton } from './CopyButton';

const POLL_INTERVAL_MS = 1000;

async function fetchMessages(): Promise<InboxMessage[]> {
  const response = await fetch(INBOX_PATH);
  return response.json();
}

function Message({ message }: { message: InboxMessage }) {
  const code = findEmailCode(message);
  return (
    <li>
      <div>
        <strong>{message.subject}</strong>
        <p>
          To {message.recipients.join(', ')} · {new Date(message.receivedAt).toLocaleTimeString()}
        </p>
        <p className="message-text">{message.text.trim()}</p>
      </div>
      {code && <CopyButton text={code} label="Copy code" />}
    </li>
  );
}

export function Inbox() {
  const { data: messages = [], isError } = useQuery({
    queryKey: ['inbox'],
    queryFn: fetchMessages,
    refetchInterval: POLL_INTERVAL_MS,
    networkMode: 'always',
    retry: false,
  });

  return (
    <section className="inbox" aria-label="Inbox">
      <h2>Inbox</h2>
      <ul className="card" aria-live="polite">
        {isError && <li>The inbox is not responding. Is npm run dev still running?</li>}
        {!isError && messages.length === 0 && (
          <li>
            <p>No mail yet. Sign in with any address, and its code arrives here.</p>
          </li>
        )}
        {messages.map(message => (
          <Message key={message.id} message={message} />
        ))}
      </ul>
    </section>
  );
}
