import type { CallableContract } from '@corklight/core/callable';
import { MAX_PHOTO_BYTES } from '@corklight/core/bottle_scans/bottleScan';
import { MAX_IMPORT_BYTES, MAX_IMPORT_ROWS } from '@corklight/core/transfer/imports';
import cloneDeep from 'lodash/cloneDeep';
import isObject from 'lodash/isObject';
import set from 'lodash/set';
import sharp from 'sharp';
import { buildImportRequest } from '../../support/importRequests';
import type { Random } from '../random';

export interface CallableRequest {
  name: string;
  data: unknown;
}

/** `undefined` removes the field. */
const REPLACEMENT_VALUES = [
  undefined,
  null,
  true,
  -1,
  0,
  2.5,
  Number.MAX_SAFE_INTEGER,
  Number.MAX_VALUE,
  '',
  ' \n\t ',
  'unknown-id',
  'a/b',
  '..',
  '__name__',
  'constructor',
  'null byte \u0000 in text',
  'lone surrogate \ud83c in text',
  'first line\r\nsecond line',
  '🍷'.repeat(40),
  'x'.repeat(201),
  'x'.repeat(1_100_000),
  [],
  [[null]],
  Array(10_000).fill('x'),
  {},
  set({}, Array(100).fill('nested'), 1),
];

/** Returns the path of `value` itself, which is `path`, and of everything nested in it. */
function listPaths(value: unknown, path: string[]): string[][] {
  const entries = isObject(value) ? Object.entries(value) : [];
  return [path, ...entries.flatMap(([key, child]) => listPaths(child, [...path, key]))];
}

/** Yields valid requests with one value replaced, and whether the contract still accepts each. */
export function* generateMutations(
  contracts: CallableContract[],
  validRequests: Record<string, object>,
  random: Random,
): Generator<CallableRequest & { isValid: boolean }, never> {
  while (true) {
    for (const { name, request: schema } of contracts) {
      const request = { name, data: cloneDeep(validRequests[name] ?? {}) };
      if (!schema.safeParse(request.data).success) {
        throw new Error(`validRequests has no valid request for ${name}.`);
      }
      const path = random.drawElement(listPaths(request.data, ['data']));
      set(request, path, random.drawElement(REPLACEMENT_VALUES));
      yield { ...request, isValid: schema.safeParse(request.data).success };
    }
  }
}

/** Returns requests whose photo or file is corrupt or over a limit. */
export async function createBadFileRequests(labelImage: string): Promise<CallableRequest[]> {
  const jpeg = Buffer.from(labelImage, 'base64');
  const oversizedImage = { width: 6000, height: 5000, channels: 3, background: 'white' } as const;
  const images = [
    Buffer.from('This is not an image.'),
    jpeg.subarray(0, 100),
    Buffer.concat([jpeg, Buffer.alloc(MAX_PHOTO_BYTES)]),
    await sharp({ create: oversizedImage }).jpeg().toBuffer(),
  ].map(bytes => bytes.toString('base64'));
  const importRequests = [
    Buffer.alloc(0),
    jpeg,
    Buffer.from('<!doctype html><html><body>Please sign in</body></html>'),
    Buffer.from(`Winery,Wine\n${'Alamos,Malbec\n'.repeat(MAX_IMPORT_ROWS + 1)}`),
    Buffer.alloc(MAX_IMPORT_BYTES + 1, 'a'),
  ].map(bytes => ({ ...buildImportRequest(''), content: bytes.toString('base64') }));
  return [
    ...images.map(image => ({ name: 'recognizeLabel', data: { image } })),
    ...images.map(image => ({ name: 'recognizeBarcode', data: { image } })),
    ...images.map(image => ({ name: 'parseWineList', data: { images: [image] } })),
    ...importRequests.map(data => ({ name: 'previewImport', data })),
    ...importRequests.map(data => ({ name: 'commitImport', data })),
  ];
}
