import { STANDARD_SIZE_ML } from '@corklight/core/cellar/forms';
import type { BottleFields } from '@corklight/core/cellar/records';
import { appendToGroup } from '../../../../server_core/appendToGroup';
import type { StoredRecord } from './memberRecords';
import { pairByKey, type Draft, type Pair, type Pairing } from './pairDrafts';

type Bottle = StoredRecord<BottleFields>;
type GetKey = (fields: Partial<BottleFields>) => string;

export interface RelocationPlan extends Pairing<BottleFields> {
  /** Imported entries whose bottles the file lists in another entry. */
  vacatedRecords: Bottle[];
  /** One draft and one record that differ in location. Undefined if there is none. */
  example: Required<Pair<BottleFields>> | undefined;
}

/** A bottle's identity without its location. */
export const getStockKey: GetKey = ({ wineId, vintage, sizeMl }) =>
  JSON.stringify([wineId, vintage, sizeMl ?? STANDARD_SIZE_ML]);

const getPurchaseKey: GetKey = fields =>
  JSON.stringify([getStockKey(fields), fields.price, fields.purchaseDate]);

const getCountedPurchaseKey: GetKey = fields => `${getPurchaseKey(fields)}${fields.quantity}`;

function getListedFields({ importedFields, fields }: Bottle): Partial<BottleFields> {
  return importedFields ?? fields;
}

function pairByListedKey(pairing: Pairing<BottleFields>, getKey: GetKey): Pairing<BottleFields> {
  return pairByKey(
    pairing,
    draft => getKey(draft.fields),
    record => getKey(getListedFields(record)),
  );
}

/** Takes records from the end of `records` until they hold all the bottles of `draft`. */
function spreadDraft(draft: Draft<BottleFields>, records: Bottle[]): Pair<BottleFields>[] {
  const pairs: Pair<BottleFields>[] = [];
  let remainingQuantity = draft.fields.quantity;
  while (remainingQuantity > 0 && records.length > 0) {
    const [record] = records.splice(-1);
    const { quantity: listedQuantity = 0, location } = getListedFields(record);
    const quantity = Math.min(remainingQuantity, records.length > 0 ? listedQuantity : Infinity);
    const share = location ? { quantity, location } : { quantity };
    const statedFields = { ...draft.statedFields, ...share };
    pairs.push({
      record,
      draft: { ...draft, statedFields, fields: { ...draft.fields, ...share } },
    });
    remainingQuantity -= quantity;
  }
  return pairs.length > 0 ? pairs : [{ draft }];
}

/** A row without a location stands for the entries of its wine in all locations. */
function spreadUnlocatedDrafts(pairing: Pairing<BottleFields>, getKey: GetKey) {
  const recordsByKey = new Map<string, Bottle[]>();
  for (const record of [...pairing.unpairedRecords].reverse()) {
    appendToGroup(recordsByKey, getKey(getListedFields(record)), record);
  }
  const pairs = pairing.pairs.flatMap(pair =>
    pair.record || pair.draft.fields.location
      ? pair
      : spreadDraft(pair.draft, recordsByKey.get(getKey(pair.draft.fields)) ?? []),
  );
  return { pairs, unpairedRecords: [...recordsByKey.values()].flat().reverse() };
}

/**
 * Finds the entries that were merged into others: the file omits them, and either lists more
 * bottles of their wine elsewhere or gives the wine's total without a location.
 */
function findVacatedRecords(
  { pairs, unpairedRecords }: Pairing<BottleFields>,
  relocatedPairs: Set<Pair<BottleFields>>,
): Required<Pair<BottleFields>>[] {
  const gainsByKey = new Map<string, { draft: Draft<BottleFields>; quantity: number }>();
  for (const pair of pairs) {
    const { draft, record } = pair;
    const isTotal = relocatedPairs.has(pair) && !draft.rows[0].bottle?.location;
    const increase = draft.fields.quantity - ((record && getListedFields(record).quantity) ?? 0);
    const key = getStockKey(draft.fields);
    if (isTotal || increase > 0) {
      const quantity = (gainsByKey.get(key)?.quantity ?? 0) + (isTotal ? Infinity : increase);
      gainsByKey.set(key, { draft, quantity });
    }
  }
  return unpairedRecords.flatMap(record => {
    const gain = record.importedFields && gainsByKey.get(getStockKey(record.importedFields));
    if (record.isDeleted || !gain || gain.quantity <= 0) {
      return [];
    }
    gain.quantity -= record.fields.quantity;
    return [{ draft: gain.draft, record }];
  });
}

/** Pairs the remaining drafts and records that differ in location, as if the bottles had moved. */
export function relocateBottles(initialPairing: Pairing<BottleFields>): RelocationPlan {
  let pairing = pairByListedKey(initialPairing, getCountedPurchaseKey);
  for (const getKey of [getPurchaseKey, getStockKey]) {
    pairing = pairByListedKey(spreadUnlocatedDrafts(pairing, getKey), getKey);
  }
  const candidates = new Set(initialPairing.unpairedRecords);
  const relocatedPairs = pairing.pairs.filter(
    (pair): pair is Required<typeof pair> =>
      pair.record !== undefined && candidates.has(pair.record),
  );
  const vacatedPairs = findVacatedRecords(pairing, new Set(relocatedPairs));
  return {
    ...pairing,
    vacatedRecords: vacatedPairs.map(pair => pair.record),
    example: relocatedPairs.at(0) ?? vacatedPairs.at(0),
  };
}
