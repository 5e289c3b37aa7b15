import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import PostalMime from 'postal-mime';
import { SMTPServer, type SMTPServerSession } from 'smtp-server';
import { getOrigin, HOST, type Ports } from './addresses';
import { INBOX_PATH, type InboxMessage } from './inboxMessage';

const MAX_LISTED_MESSAGES = 50;
const SMTP_CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server that keeps mail in memory, and lists it at `INBOX_PATH[?to=ADDRESS]`. */
export async function startInbox(ports: Pick<Ports, 'smtp' | 'inbox'>) {
  const messages: InboxMessage[] = [];
  let smtpServer: SMTPServer;

  async function storeMessage(stream: Readable, session: SMTPServerSession): Promise<void> {
    const { subject = '', text = '' } = await PostalMime.parse(await buffer(stream));
    const recipients = session.envelope.rcptTo.map(recipient => recipient.address);
    messages.unshift({ id: randomUUID(), recipients, subject, text, receivedAt: Date.now() });
  }

  async function startMailServer(): Promise<void> {
    smtpServer = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: SMTP_CLOSE_TIMEOUT_MS,
      onData(stream, session, callback) {
        storeMessage(stream, session).then(() => callback(), callback);
      },
    });
    smtpServer.on('error', error => console.error(`SMTP inbox error: ${error.message}`));
    await once(smtpServer.listen(ports.smtp, HOST), 'listening');
  }

  function stopMailServer(): Promise<void> {
    return new Promise(resolve => smtpServer.close(resolve));
  }

  const httpServer = createServer((request, response) => {
    const url = new URL(getOrigin(ports.inbox) + request.url);
    if (url.pathname !== INBOX_PATH) {
      response.writeHead(404).end();
      return;
    }
    const recipient = url.searchParams.get('to');
    const matches = messages.filter(
      ({ recipients }) => !recipient || recipients.includes(recipient),
    );
    response.writeHead(200, { 'Content-Type': 'application/json' });
    response.end(JSON.stringify(matches.slice(0, MAX_LISTED_MESSAGES)));
  });

  await startMailServer();
  await once(httpServer.listen(ports.inbox, HOST), 'listening');
  return {
    startMailServer,
    stopMailServer,
    async close(): Promise<void> {
      httpServer.close().closeAllConnections();
      await stopMailServer();
    },
  };
}
