import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { createServer, type AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import which from 'which';
import { generateModel } from './generateModel';

/** The model has one token for each character, so a real prompt needs more than 8,000. */
export const CONTEXT_TOKENS = 16_384;
export const API_KEY = 'test-key';

const HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 100;

function findExecutable(): string {
  const executable = which.sync(process.env.LLAMA_SERVER_PATH || 'llama-server', { nothrow: true });
  if (!executable) {
    throw new Error(
      'llama-server was not found. Install llama.cpp, or set LLAMA_SERVER_PATH: see docs/sommelier.md.',
    );
  }
  return executable;
}

async function findFreePort(): Promise<number> {
  const server = createServer();
  await once(server.listen(0, HOST), 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Starts llama.cpp's server on loopback with a generated model. It downloads nothing. */
export async function startLlamaServer() {
  const executable = findExecutable();
  const directory = await mkdtemp(path.join(tmpdir(), 'corklight-llama-'));
  const modelPath = path.join(directory, 'model.gguf');
  await writeFile(modelPath, generateModel());
  const port = await findFreePort();
  const options = `--host ${HOST} --port ${port} --offline --no-webui --api-key ${API_KEY} --ctx-size ${CONTEXT_TOKENS} --parallel 1 --threads 1 --seed 1`;
  const child = spawn(executable, ['--model', modelPath, ...options.split(' ')], {
    stdio: ['ignore', 'ignore', 'pipe'],
  });
  const exit = once(child, 'close');
  let log = '';
  child.stderr.on('data', data => (log += data));

  const origin = `http://${HOST}:${port}`;
  const isHealthy = () =>
    fetch(`${origin}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  while (!(await isHealthy())) {
    if (child.exitCode !== null || child.signalCode !== null) {
      throw new Error(`llama-server exited before it was ready:\n${log}`);
    }
    await delay(POLL_INTERVAL_MS);
  }
  return {
    origin,
    async close(): Promise<void> {
      child.kill();
      await exit;
      await rm(directory, { recursive: true });
    },
  };
}
