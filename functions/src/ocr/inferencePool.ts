import { once } from 'node:events';
import { Worker } from 'node:worker_threads';
import { times } from 'lodash';
import type { InferenceSession } from 'onnxruntime-node';

/** Takes ownership of `input`, whose buffer is transferred to a worker. */
export type RunInference = (
  input: Float32Array<ArrayBuffer>,
  dimensions: number[],
) => Promise<Float32Array>;

/** Inline source, so that the bundled functions need no second entry file. */
const WORKER_SOURCE = `
  const { parentPort, workerData } = require('node:worker_threads');
  const { InferenceSession, Tensor } = require(workerData.runtimePath);
  InferenceSession.create(workerData.modelBytes, workerData.options).then(session => {
    parentPort.on('message', async ({ input, dimensions }) => {
      try {
        const [{ data }] = Object.values(await session.run({ x: new Tensor(input, dimensions) }));
        parentPort.postMessage(data, [data.buffer]);
      } catch (error) {
        parentPort.postMessage(String(error));
      }
    });
    parentPort.postMessage('ready');
  });
`;

/**
 * Runs a model in `workerCount` threads, one input each. ONNX Runtime's Node binding blocks the
 * calling thread, and a text line is too small for its intra-op threads to speed up.
 */
export async function createInferencePool(
  modelBytes: Uint8Array,
  options: InferenceSession.SessionOptions,
  workerCount: number,
): Promise<RunInference> {
  const workerData = { runtimePath: require.resolve('onnxruntime-node'), modelBytes, options };
  const idleWorkers = times(
    workerCount,
    () => new Worker(WORKER_SOURCE, { eval: true, execArgv: [], workerData }),
  );
  const pendingRequests: ((worker: Worker) => void)[] = [];
  await Promise.all(idleWorkers.map(worker => once(worker, 'message')));
  idleWorkers.forEach(worker => worker.unref());

  return async (input, dimensions) => {
    const worker =
      idleWorkers.pop() ?? (await new Promise<Worker>(resolve => pendingRequests.push(resolve)));
    worker.postMessage({ input, dimensions }, [input.buffer]);
    // A message listener keeps the process alive until the reply arrives.
    const [reply] = await once(worker, 'message');
    const startNextRequest = pendingRequests.shift();
    if (startNextRequest) {
      startNextRequest(worker);
    } else {
      idleWorkers.push(worker);
    }
    if (typeof reply === 'string') {
      throw new Error(`Inference failed for dimensions ${dimensions.join('x')}: ${reply}`);
    }
    return reply;
  };
}
