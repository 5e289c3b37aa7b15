import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

/** zlib waits for the main thread after each output chunk, so one chunk should hold all output. */
const EXPECTED_COMPRESSION_RATIO = 4;

/** Decompresses off the main thread. */
export function gunzipBytes(bytes: Buffer): Promise<Buffer> {
  const chunkSize = Math.max(constants.Z_MIN_CHUNK, EXPECTED_COMPRESSION_RATIO * bytes.length);
  return promisify(gunzip)(bytes, { chunkSize });
}

export function gzipJson(value: unknown): Promise<Buffer> {
  return promisify(gzip)(JSON.stringify(value));
}

export async function parseGzippedJson<Value>(bytes: Buffer): Promise<Value> {
  return JSON.parse((await gunzipBytes(bytes)).toString());
}
