import { randomUUID } from 'node:crypto';
import './environment';

// Import this before any server module, to give the Admin SDK an empty project on the emulator.
process.env.GCLOUD_PROJECT = `demo-${randomUUID()}`;
