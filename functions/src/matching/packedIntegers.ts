import { Reader, Writer } from 'protobufjs/minimal';

/** Unsigned 32-bit integers as varints. In JSON they parse several times faster than an array. */
export interface PackedIntegers {
  count: number;
  base64: string;
}

export function packIntegers(integers: number[]): PackedIntegers {
  const writer = Writer.create();
  integers.forEach(integer => writer.uint32(integer));
  return { count: integers.length, base64: Buffer.from(writer.finish()).toString('base64') };
}

export function unpackIntegers({ count, base64 }: PackedIntegers): Uint32Array {
  const reader = Reader.create(Buffer.from(base64, 'base64'));
  const integers = new Uint32Array(count);
  for (let index = 0; index < count; index++) {
    integers[index] = reader.uint32();
  }
  return integers;
}
