import { tokenizeText } from '@corklight/core/text';
import { formatWineTitle, isPrivateWineId } from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import type { StoredRecord } from './memberRecords';
import { pairByKey, type Pair, type Pairing } from './pairDrafts';
import type { AnyFields } from './recordChange';
import type { WineResolver } from './wineResolver';

export interface RereadOptions extends Pick<WineResolver, 'getWine'> {
  /** The earlier imports of the same rows. */
  sameFileImportIds: Set<string | undefined>;
}

type RecordFields = AnyFields & { wineId: string };

/** The values that two readings of a row share, most specific first. */
const KEY_LISTS = [
  ['title', 'vintage', 'location', 'quantity', 'tastedOn'],
  ['title', 'vintage'],
  ['vintage', 'quantity', 'price', 'rating', 'tastedOn'],
  ['title'],
];

/** A new reading replaces neither the member's choice of wine, nor a catalog wine by a private one. */
function preserveLinkedWine<Fields extends RecordFields>(pair: Pair<Fields>): Pair<Fields> {
  const { draft, record } = pair;
  const wineId = record?.importedFields?.wineId;
  const isLinked =
    wineId &&
    (record.fields.wineId !== wineId ||
      (!isPrivateWineId(wineId) && isPrivateWineId(draft.wine.id)));
  return isLinked
    ? { record, draft: { ...draft, statedFields: { ...draft.statedFields, wineId } } }
    : pair;
}

/**
 * Pairs the remaining drafts with the remaining records of the same file. They differ because
 * another release or other column meanings read its rows differently.
 */
export function pairRereadRows<Fields extends RecordFields>(
  pairs: Pair<Fields>[],
  records: StoredRecord<Fields>[],
  { sameFileImportIds, getWine }: RereadOptions,
): Pairing<Fields> {
  const draftWineIds = pairs.flatMap(({ draft, record }) => (record ? [] : draft.wine.id));
  if (draftWineIds.length === 0 || sameFileImportIds.size === 0) {
    return { pairs, unpairedRecords: [] };
  }
  const pairedRecords = new Set(pairs.map(pair => pair.record));
  const unpairedRecords = records.filter(
    record =>
      sameFileImportIds.has(record.importId) &&
      !pairedRecords.has(record) &&
      (!record.isDeleted || record.isEdited),
  );
  const listTitleTokens = memoizeByKey((wineId: string) => {
    const wine = getWine(wineId);
    return wine ? uniq(tokenizeText(formatWineTitle(wine))).sort() : [];
  });
  // A token that only one reading has comes from a column that the other one ignores.
  const sharedTokens = new Set(
    intersection(
      draftWineIds.flatMap(listTitleTokens),
      unpairedRecords.flatMap(record => listTitleTokens(record.importedFields?.wineId ?? '')),
    ),
  );

  function buildKey(fields: Partial<RecordFields>, keys: string[]): string {
    const title = listTitleTokens(fields.wineId ?? '').filter(token => sharedTokens.has(token));
    return JSON.stringify(keys.map(key => (key === 'title' ? title : fields[key])));
  }

  let pairing: Pairing<Fields> = { pairs, unpairedRecords: sortBy(unpairedRecords, 'isDeleted') };
  for (const keys of KEY_LISTS) {
    pairing = pairByKey(
      pairing,
      draft => buildKey(draft.statedFields, keys),
      record => buildKey(record.importedFields ?? {}, keys),
    );
  }
  return {
    ...pairing,
    pairs: pairing.pairs.map((pair, index) =>
      pairs[index].record ? pair : preserveLinkedWine(pair),
    ),
  };
}
