import { promisify } from 'node:util';
import { constants, gunzip, gzip } from 'node:zlib';

/** zlib waits for the main thread after each output chunk, so one chunk should hold all output. */
const EXPECTED_COMPRESSION_RATIO = 4;

function escapeCharacter(character: string): string {
  return `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;
}

/** Writes ASCII only, which V8 decodes faster and holds in one byte a character. */
export function gzipJson(value: unknown): Promise<Buffer> {
  return promisify(gzip)(JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCharacter));
}

/** Decompresses off the main thread. */
export async function parseGzippedJson<Value>(bytes: Buffer): Promise<Value> {
  const chunkSize = Math.max(constants.Z_MIN_CHUNK, EXPECTED_COMPRESSION_RATIO * bytes.length);
  return JSON.parse((await promisify(gunzip)(bytes, { chunkSize })).toString());
}
