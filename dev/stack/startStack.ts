import { once } from 'node:events';
import times from 'lodash/times';
import { getAppSettings, getOrigin, getPorts, getServerEnvironment, type Ports } from './addresses';
import { MAX_PARALLEL_INVOCATIONS, startEmulators } from './emulators';
import { buildFunctionsPackage } from './functionsPackage';
import { startInbox } from './inbox';
import { getStackDirectory } from './paths';
import { assertPortsAvailable, assertProgramsInstalled } from './prerequisites';
import { runNode } from './processes';
import { restoreSignIns } from './restoreSignIns';
import { startWebServer, type WebMode } from './webServer';

export interface StackOptions {
  portOffset: number;
  /** The arguments of dev/seed/main.ts. */
  seedArguments: string[];
  /** Where Auth and Firestore data is kept between runs. If unset, it is discarded. */
  dataDirectory?: string;
  /** If unset, the app is not served. */
  webMode?: WebMode;
  /** Cancels the start-up, and resolves `waitForShutdown`. */
  signal?: AbortSignal;
}

export type Stack = Awaited<ReturnType<typeof startStack>>;

/** Starts every callable worker, so that no call from the app waits for a cold start. */
async function warmUpFunctions(ports: Ports, logPath: string): Promise<void> {
  const responses = await Promise.all(
    times(MAX_PARALLEL_INVOCATIONS, () =>
      fetch(getAppSettings(ports).functionsUrl, { method: 'OPTIONS' }),
    ),
  );
  if (!responses.every(response => response.ok)) {
    throw new Error(`The functions did not load (see ${logPath}).`);
  }
}

/** Starts and seeds the local backend, then serves the app. A failure stops whatever had started. */
export async function startStack(options: StackOptions) {
  const { portOffset, seedArguments, dataDirectory, webMode } = options;
  const signal = options.signal ?? new AbortController().signal;
  const ports = getPorts(portOffset);
  const stackDirectory = getStackDirectory(portOffset);
  const environment = {
    ...process.env,
    ...getServerEnvironment(ports),
    CORKLIGHT_PORT_OFFSET: String(portOffset),
  };
  assertProgramsInstalled();
  await assertPortsAvailable(ports);

  const services: { close(): Promise<void> }[] = [];
  async function close(): Promise<void> {
    for (const service of services.splice(0).reverse()) {
      await service.close();
    }
  }

  try {
    console.log('Starting the Firebase emulators…');
    const inbox = await startInbox(ports);
    services.push(inbox);
    const functionsPackage = await buildFunctionsPackage({
      stackDirectory,
      ports,
      shouldWatch: webMode === 'development',
    });
    services.push(functionsPackage);
    const emulators = await startEmulators({ stackDirectory, ports, dataDirectory });
    services.push(emulators);
    await restoreSignIns(ports);
    signal.throwIfAborted();

    const [isSeeded] = await Promise.all([
      runNode(['--import', 'tsx', 'dev/seed/main.ts', ...seedArguments], {
        env: environment,
        signal,
      }),
      warmUpFunctions(ports, emulators.logPath),
    ]);
    if (!isSeeded) {
      throw new Error('Seeding failed: dev/seed/main.ts exited with an error.');
    }
    if (webMode) {
      services.push(await startWebServer(portOffset, webMode));
    }
    signal.throwIfAborted();
    const aborted = once(signal, 'abort');

    return {
      appUrl: getOrigin(ports.app),
      logPath: emulators.logPath,
      /** The environment for a child process that uses this stack. */
      environment,
      /** Interrupts running calls and answers new ones with HTTP 503. Triggers keep running. */
      stopFunctions: functionsPackage.stopFunctions,
      startFunctions: functionsPackage.startFunctions,
      stopMailServer: inbox.stopMailServer,
      startMailServer: inbox.startMailServer,
      close,
      /** Closes the stack once `signal` aborts. Rejects if the emulators exit first. */
      async waitForShutdown(): Promise<void> {
        await Promise.race([aborted, emulators.exited]);
        await close();
        if (!signal.aborted) {
          throw new Error(`The Firebase emulators exited unexpectedly (see ${emulators.logPath}).`);
        }
      },
    };
  } catch (error) {
    await close();
    throw signal.aborted ? signal.reason : error;
  }
}
