import chunk from 'lodash/chunk';
import { Reader, Writer } from 'protobufjs/minimal';

/** Unsigned 32-bit integers as varints. */
export interface PackedIntegers {
  count: number;
  bytes: Uint8Array;
}

/** A Writer holds an object for each integer until it finishes, so a long one is slow to collect. */
const INTEGERS_PER_WRITER = 4096;

function encodeVarints(integers: number[]): Uint8Array {
  const writer = Writer.create();
  integers.forEach(integer => writer.uint32(integer));
  return writer.finish();
}

export function packIntegers(integers: number[]): PackedIntegers {
  const bytes = Buffer.concat(chunk(integers, INTEGERS_PER_WRITER).map(encodeVarints));
  return { count: integers.length, bytes };
}

export function unpackIntegers({ count, bytes }: PackedIntegers): Uint32Array {
  const reader = Reader.create(bytes);
  const integers = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    integers[index] = reader.uint32();
  }
  return integers;
}
