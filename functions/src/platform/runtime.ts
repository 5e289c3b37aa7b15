import type { GlobalOptions } from 'firebase-functions/v2';
import { FUNCTIONS_REGION } from './region';

export type RuntimeOptions = Required<
  Pick<
    GlobalOptions,
    'region' | 'memory' | 'cpu' | 'concurrency' | 'timeoutSeconds' | 'maxInstances'
  >
>;

/** Cloud Run rejects a function whose `maxInstances` exceeds the quota, which starts low. */
const SHARED_OPTIONS = { region: FUNCTIONS_REGION, maxInstances: 10 };

/** Resource limits by workload. Every function and trigger uses one of these. */
export const RUNTIMES = {
  standard: { ...SHARED_OPTIONS, memory: '512MiB', cpu: 1, concurrency: 80, timeoutSeconds: 60 },
  /** Holds the catalog index in memory. */
  catalog: { ...SHARED_OPTIONS, memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 60 },
  /** Holds the catalog index and waits for the model server. */
  model: { ...SHARED_OPTIONS, memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 180 },
  /** Runs the OCR engine, which saturates its CPUs. */
  ocr: { ...SHARED_OPTIONS, memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 180 },
  /** Reads or writes all records of one member. */
  bulk: { ...SHARED_OPTIONS, memory: '2GiB', cpu: 1, concurrency: 4, timeoutSeconds: 540 },
  /** Holds a file and all records of one member in memory. */
  import: { ...SHARED_OPTIONS, memory: '2GiB', cpu: 1, concurrency: 1, timeoutSeconds: 540 },
} as const satisfies Record<string, RuntimeOptions>;
