import mapValues from 'lodash/mapValues';
import { FUNCTIONS_REGION } from '../../functions/src/platform/region';
import type { AppSettings } from '../../src/settings';

export const HOST = '127.0.0.1';
/** The Firebase tools never contact a real project whose id starts with `demo-`. */
export const PROJECT_ID = 'demo-corklight';
const SUPPORT_EMAIL = 'support@corklight.example';

// All ports lie within one hundred, so two different offsets never share a port.
const BASE_PORTS = {
  app: 5173,
  auth: 5181,
  firestore: 5182,
  functions: 5183,
  smtp: 5184,
  inbox: 5185,
  hub: 5186,
  logging: 5187,
  eventarc: 5188,
  tasks: 5189,
  websocket: 5190,
};

export type Ports = typeof BASE_PORTS;

export function getPorts(portOffset: number): Ports {
  return mapValues(BASE_PORTS, port => port + portOffset);
}

export function getOrigin(port: number): string {
  return `http://${HOST}:${port}`;
}

export interface DevSettings extends AppSettings {
  emulators: { authUrl: string; firestoreHost: string; firestorePort: number };
}

export function getAppSettings(ports: Ports): DevSettings {
  return {
    firebase: { apiKey: 'demo-api-key', projectId: PROJECT_ID, appId: 'demo-app' },
    functionsUrl: `${getOrigin(ports.functions)}/${PROJECT_ID}/${FUNCTIONS_REGION}/callables`,
    authApiUrl: `${getOrigin(ports.auth)}/identitytoolkit.googleapis.com`,
    emulators: {
      authUrl: getOrigin(ports.auth),
      firestoreHost: HOST,
      firestorePort: ports.firestore,
    },
    supportEmail: SUPPORT_EMAIL,
  };
}

/** Returns the variables that keep Google's libraries from probing the cloud metadata server. */
export function getMetadataEnvironment(ports: Ports) {
  return { METADATA_SERVER_DETECTION: 'none', GCE_METADATA_HOST: `${HOST}:${ports.inbox}` };
}

/** Returns the variables that point server code at the emulators and the inbox. */
export function getServerEnvironment(ports: Ports) {
  return {
    ...getMetadataEnvironment(ports),
    ORT_DISABLE_TELEMETRY: '1',
    GCLOUD_PROJECT: PROJECT_ID,
    FIREBASE_AUTH_EMULATOR_HOST: `${HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${HOST}:${ports.firestore}`,
    FIREBASE_EMULATOR_HUB: `${HOST}:${ports.hub}`,
    SMTP_URL: `smtp://${HOST}:${ports.smtp}`,
    MAIL_FROM: 'Corklight <hello@corklight.example>',
    OPERATOR_NAME: 'Example Wines Ltd',
    SUPPORT_EMAIL,
    HASH_SECRET: 'local-development-secret',
  };
}
