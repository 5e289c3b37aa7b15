const LOCAL_PROJECT_ID = 'demo-corklight';
const LOCAL_AUTH_PORT = 5181;
const LOCAL_FIRESTORE_PORT = 5182;

/**
 * Points the Admin SDK at `projectId`, and returns a description of the target. The default and
 * every other `demo-` project mean the emulators of `npm run dev`. Call it before the SDK loads.
 */
export function selectProject(projectId = LOCAL_PROJECT_ID, environment = process.env): string {
  environment.GOOGLE_CLOUD_PROJECT = projectId;
  environment.FIREBASE_CONFIG = JSON.stringify({ projectId });
  if (!projectId.startsWith('demo-')) {
    if (environment.FIRESTORE_EMULATOR_HOST) {
      throw new Error(
        `--project ${projectId} is a real project, but FIRESTORE_EMULATOR_HOST is set.`,
      );
    }
    return `project ${projectId}`;
  }
  const portOffset = Number(environment.CORKLIGHT_PORT_OFFSET ?? 0);
  environment.FIREBASE_AUTH_EMULATOR_HOST ||= `127.0.0.1:${LOCAL_AUTH_PORT + portOffset}`;
  environment.FIRESTORE_EMULATOR_HOST ||= `127.0.0.1:${LOCAL_FIRESTORE_PORT + portOffset}`;
  // Without these, Google's libraries look for credentials on the cloud metadata server.
  environment.METADATA_SERVER_DETECTION = 'none';
  environment.GCE_METADATA_HOST = environment.FIRESTORE_EMULATOR_HOST;
  return `the emulators at ${environment.FIRESTORE_EMULATOR_HOST}`;
}

/** Fails at once if the selected emulator is down, where the SDK would retry for minutes. */
export async function assertEmulatorRunning(): Promise<void> {
  const host = process.env.FIRESTORE_EMULATOR_HOST;
  if (host) {
    await fetch(`http://${host}`).catch(() => {
      throw new Error(`No emulator answers at ${host}. Start "npm run dev", or pass --project ID.`);
    });
  }
}
