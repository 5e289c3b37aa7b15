import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import which from 'which';
import { HOST } from './addresses';

export function assertProgramsInstalled(searchPath = process.env.PATH): void {
  // macOS has a `java` launcher on PATH even when no runtime is installed.
  if (spawnSync('java', ['-version'], { env: { ...process.env, PATH: searchPath } }).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs Java 17 or later.');
  }
  if (!which.sync('firebase', { path: searchPath, nothrow: true })) {
    throw new Error(
      'The Firebase CLI was not found on PATH. Run: npm install --global firebase-tools@14.27',
    );
  }
}

export async function assertPortsAvailable(ports: Record<string, number>): Promise<void> {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, HOST);
    try {
      await once(server, 'listening');
    } catch {
      throw new Error(
        `Port ${port} (${name}) is in use. Stop the process that holds it, or set CORKLIGHT_PORT_OFFSET to another multiple of 100.`,
      );
    }
    await once(server.close(), 'close');
  }
}
