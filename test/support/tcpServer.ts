import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { HOST } from '../../dev/stack/addresses';

/** Listens on a free loopback port and closes every connection at once. */
export async function startTcpServer() {
  const server = createServer(socket => socket.destroy()).listen(0, HOST);
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  return { port, close: () => once(server.close(), 'close') };
}
