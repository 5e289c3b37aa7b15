import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, open, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import omitBy from 'lodash/omitBy';
import { getServerEnvironment, HOST, PROJECT_ID, type Ports } from './addresses';
import { ROOT_DIRECTORY } from './paths';

/** The emulator starts a process for each concurrent invocation, and queues those past this limit. */
export const MAX_PARALLEL_INVOCATIONS = 4;

const RULES_FILE_NAME = 'firestore.rules';
const READY_POLL_INTERVAL_MS = 100;
const SECRET_NAME_PATTERN = /KEY|TOKEN|SECRET|PASSWORD|CREDENTIAL|AUTH/i;

/**
 * The CLI runs this script once the emulators are up, and shuts them down when it ends. It ends
 * when stdin closes, so the data is exported and Java is stopped even if the launcher is killed.
 */
const KEEP_ALIVE_SCRIPT = 'touch "$TMPDIR/ready" && cat';

interface EmulatorOptions {
  stackDirectory: string;
  ports: Ports;
  dataDirectory: string | undefined;
}

async function writeFirebaseConfig(stackDirectory: string, ports: Ports): Promise<void> {
  const config = {
    firestore: { rules: RULES_FILE_NAME },
    functions: { source: 'functions', runtime: 'nodejs24' },
    emulators: {
      auth: { host: HOST, port: ports.auth },
      firestore: { host: HOST, port: ports.firestore, websocketPort: ports.websocket },
      functions: { host: HOST, port: ports.functions },
      hub: { host: HOST, port: ports.hub },
      logging: { host: HOST, port: ports.logging },
      eventarc: { host: HOST, port: ports.eventarc },
      tasks: { host: HOST, port: ports.tasks },
      ui: { enabled: false },
      // Rules tests use their own project ids.
      singleProjectMode: false,
    },
  };
  await writeFile(path.join(stackDirectory, 'firebase.json'), JSON.stringify(config, null, 2));
  // The CLI rejects a rules path outside the directory of firebase.json.
  const rulesPath = path.join(stackDirectory, RULES_FILE_NAME);
  await rm(rulesPath, { force: true });
  await symlink(path.join(ROOT_DIRECTORY, RULES_FILE_NAME), rulesPath);
}

/** Isolates the CLI from the user's login and other stacks, and disables its network requests. */
async function createCliEnvironment(temporaryDirectory: string, ports: Ports) {
  const preferencesPath = path.join(temporaryDirectory, 'configstore/firebase-tools.json');
  const preferences = { usage: false, motd: { fetched: Number.MAX_SAFE_INTEGER } };
  await mkdir(path.dirname(preferencesPath));
  await writeFile(preferencesPath, JSON.stringify(preferences));
  return {
    // The CLI writes its whole environment to firebase-debug.log.
    ...omitBy(process.env, (_value, name) => SECRET_NAME_PATTERN.test(name)),
    ...getServerEnvironment(ports),
    TMPDIR: temporaryDirectory,
    XDG_CONFIG_HOME: temporaryDirectory,
    CI: 'true',
    NO_COLOR: '1',
    NO_UPDATE_NOTIFIER: '1',
    VSCODE_WEBHOOK_PORT: String(ports.inbox),
    npm_config_offline: 'true',
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
    FUNCTIONS_EMULATOR_PARALLEL: String(MAX_PARALLEL_INVOCATIONS),
  };
}

/** Starts the Auth, Firestore and Functions emulators. Resolves when they accept requests. */
export async function startEmulators({ stackDirectory, ports, dataDirectory }: EmulatorOptions) {
  await writeFirebaseConfig(stackDirectory, ports);
  const cliArguments = ['--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (dataDirectory) {
    await mkdir(dataDirectory, { recursive: true });
    cliArguments.push('--import', dataDirectory, '--export-on-exit');
  }

  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'corklight-'));
  const cliEnvironment = await createCliEnvironment(temporaryDirectory, ports);
  const logPath = path.join(stackDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  const cli = spawn('firebase', ['emulators:exec', KEEP_ALIVE_SCRIPT, ...cliArguments], {
    cwd: stackDirectory,
    env: cliEnvironment,
    stdio: ['pipe', logFile.fd, logFile.fd],
    // A second Ctrl-C that reached the CLI would abort the export and orphan Java.
    detached: true,
  });
  const exited = once(cli, 'exit').then(() => rm(temporaryDirectory, { recursive: true }));
  await logFile.close();

  while (!existsSync(path.join(temporaryDirectory, 'ready'))) {
    if (cli.exitCode !== null || cli.signalCode !== null) {
      const lastLogLine = (await readFile(logPath, 'utf8')).trim().split('\n').at(-1);
      throw new Error(`The Firebase emulators did not start (see ${logPath}): ${lastLogLine}`);
    }
    await sleep(READY_POLL_INTERVAL_MS);
  }
  return {
    logPath,
    exited,
    async close(): Promise<void> {
      cli.stdin?.end();
      await exited;
    },
  };
}
