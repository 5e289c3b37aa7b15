import cloneDeepWith from 'lodash/cloneDeepWith';
import get from 'lodash/get';
import { unpackIntegers, type PackedIntegers } from '../../matching/packedIntegers';
import { packStrings } from '../../matching/packedStrings';
import { packColumn } from './columns';
import { parseGzippedJson } from './gzippedJson';
import { readSnapshotBytes } from './snapshotStore';

// Releases 2.0 to 2.2 stored snapshots as JSON, under other names. They are read until replaced.

type LegacySnapshotName = 'index' | 'ratingCheckpoint' | 'averages';

interface LegacyIntegers {
  count: number;
  base64: string;
}

interface LegacyColumn {
  values: unknown[];
  positions: LegacyIntegers;
}

function convertIntegers({ count, base64 }: LegacyIntegers): PackedIntegers {
  return { count, bytes: Buffer.from(base64, 'base64') };
}

function convertColumn({ values, positions }: LegacyColumn) {
  return packColumn(values, unpackIntegers(convertIntegers(positions)));
}

/** Returns undefined for a node whose form has not changed. */
function convertNode(node: unknown, key?: string | number) {
  if (key === 'tokens' || key === 'wineryPhrases') {
    return packStrings(node as string[]);
  }
  if (get(node, 'positions')) {
    return convertColumn(node as LegacyColumn);
  }
  return get(node, 'base64') !== undefined ? convertIntegers(node as LegacyIntegers) : undefined;
}

/** Returns the value in today's form, or null if the snapshot does not exist. */
export async function readLegacySnapshot<Value>(name: LegacySnapshotName): Promise<Value | null> {
  const snapshot = await readSnapshotBytes(name);
  return snapshot && cloneDeepWith(await parseGzippedJson(snapshot.bytes), convertNode);
}
