import { getWineryKey } from '@corklight/core/names/wineryKey';
import { normalizeText } from '@corklight/core/text';
import type { CatalogSource } from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';
import { mergeRecords } from './mergeRecords';
import { deriveWineId, deriveWineryId } from './wineIds';
import type { IdentifiedRecord, WineRecord } from './wineRecord';
import { createSignature, isSameWine, type WineSignature } from './wineSignature';

interface RegisteredWine {
  record: IdentifiedRecord;
  /** Computed on first use, from `record`. */
  signature?: WineSignature;
}

interface RegisteredWinery {
  id: string;
  wines: RegisteredWine[];
}

/** In these sources one name is one brand in every country. Elsewhere wineriesWithSameKey are unrelated. */
const BRAND_SOURCES: CatalogSource[] = ['starter', 'bc'];
/** These sources spell each winery in one way, so two spellings are two wineries. */
const CURATED_SOURCES: CatalogSource[] = ['starter', 'xwines', 'lwin'];

/** Chooses among the wineries that have the winery key of `record`. */
function findSameWinery(wineriesWithSameKey: RegisteredWinery[], record: WineRecord) {
  const hasSameCountry = ({ country }: WineRecord) =>
    !country || !record.country || country === record.country;
  const hasSameName = ({ wineryName }: WineRecord) =>
    normalizeText(wineryName) === normalizeText(record.wineryName);
  const isBrand = ({ sources }: WineRecord) => intersection(sources, BRAND_SOURCES).length > 0;

  const findWinery = (predicate: (records: WineRecord[]) => boolean) =>
    wineriesWithSameKey.find(({ wines }) => predicate(wines.map(wine => wine.record)));
  // A merged record shows the spelling of its first source.
  const isSpelledDifferently = (other: WineRecord) =>
    CURATED_SOURCES.some(source => other.sources[0] === source && record.sources[0] === source) &&
    !hasSameName(other);
  return (
    findWinery(records => records.some(other => hasSameCountry(other) && hasSameName(other))) ??
    findWinery(records => records.some(hasSameCountry) && !records.some(isSpelledDifferently)) ??
    findWinery(
      records => isBrand(record) && records.some(other => isBrand(other) && hasSameName(other)),
    )
  );
}

function getSignature(wine: RegisteredWine): WineSignature {
  wine.signature ??= createSignature(wine.record);
  return wine.signature;
}

/** Returns the one wine that `signature` describes. An ambiguous record matches none. */
function findSameWine(
  wines: RegisteredWine[],
  signature: WineSignature,
): RegisteredWine | undefined {
  const matches = wines.filter(wine => isSameWine(getSignature(wine), signature));
  const nameMatches = matches.filter(wine => getSignature(wine).nameKey === signature.nameKey);
  const regionMatches = nameMatches.filter(wine => wine.record.region === signature.record.region);
  return (
    regionMatches[0] ?? [nameMatches, matches].find(candidates => candidates.length === 1)?.[0]
  );
}

/** Assigns ids to records, and merges the records that describe one wine. */
export class WineRegistry {
  private readonly winesById = new Map<string, RegisteredWine>();
  private readonly winesByRowKey = new Map<string, RegisteredWine>();
  private readonly wineriesByKey = new Map<string, RegisteredWinery[]>();
  private readonly getWineryKey = memoize(getWineryKey);

  constructor(publishedRecords: IdentifiedRecord[] = []) {
    publishedRecords.forEach(record => this.insert({ record }));
  }

  listRecords(): IdentifiedRecord[] {
    return [...this.winesById.values()].map(wine => wine.record);
  }

  /** Returns the record of the wine that `record` became or was merged into. */
  addRecord(record: WineRecord): IdentifiedRecord {
    const linkedWine = record.rowKeys.map(rowKey => this.winesByRowKey.get(rowKey)).find(Boolean);
    if (linkedWine) {
      return this.merge(linkedWine, record);
    }
    const wineryKey = this.getWineryKey(record.wineryName);
    const winery = findSameWinery(this.wineriesByKey.get(wineryKey) ?? [], record);
    const wineryId = winery?.id ?? deriveWineryId(record);
    const signature = createSignature(record);
    const id = deriveWineId(record, wineryId);
    const sameWine = findSameWine(winery?.wines ?? [], signature) ?? this.winesById.get(id);
    return sameWine
      ? this.merge(sameWine, record)
      : this.insert({ record: { ...record, id, wineryId }, signature });
  }

  private merge(wine: RegisteredWine, record: WineRecord): IdentifiedRecord {
    // A row stays with the wine that it first joined, because members' records refer to that wine.
    const rowKeys = record.rowKeys.filter(rowKey => !this.winesByRowKey.has(rowKey));
    wine.record = mergeRecords(wine.record, { ...record, rowKeys });
    wine.signature = undefined;
    rowKeys.forEach(rowKey => this.winesByRowKey.set(rowKey, wine));
    return wine.record;
  }

  private insert(wine: RegisteredWine): IdentifiedRecord {
    const { id, wineryId, wineryName, rowKeys } = wine.record;
    const wineryKey = this.getWineryKey(wineryName);
    const wineriesWithSameKey = this.wineriesByKey.get(wineryKey) ?? [];
    const winery = wineriesWithSameKey.find(namesake => namesake.id === wineryId);
    if (winery) {
      winery.wines.push(wine);
    } else {
      this.wineriesByKey.set(wineryKey, [...wineriesWithSameKey, { id: wineryId, wines: [wine] }]);
    }
    this.winesById.set(id, wine);
    rowKeys.forEach(rowKey => this.winesByRowKey.set(rowKey, wine));
    return wine.record;
  }
}
