import type { GlobalOptions } from 'firebase-functions/v2';

export type RuntimeOptions = Required<
  Pick<GlobalOptions, 'memory' | 'cpu' | 'concurrency' | 'timeoutSeconds' | 'maxInstances'>
>;

/** Resource limits by workload. Every function and trigger uses one of these. */
export const RUNTIMES = {
  standard: { memory: '512MiB', cpu: 1, concurrency: 80, timeoutSeconds: 60, maxInstances: 50 },
  /** Holds the catalog index in memory. */
  catalog: { memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 60, maxInstances: 50 },
  /** Holds the catalog index and waits for the model server. */
  model: { memory: '1GiB', cpu: 1, concurrency: 40, timeoutSeconds: 180, maxInstances: 20 },
  /** Runs the OCR engine, which saturates its CPUs. */
  ocr: { memory: '2GiB', cpu: 2, concurrency: 1, timeoutSeconds: 180, maxInstances: 100 },
  /** Reads or writes all records of one member. */
  bulk: { memory: '2GiB', cpu: 1, concurrency: 4, timeoutSeconds: 540, maxInstances: 20 },
} as const satisfies Record<string, RuntimeOptions>;
