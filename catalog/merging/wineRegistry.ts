import { getWineryKey } from '@corklight/core/names/wineryKey';
import difference from 'lodash/difference';
import { appendToGroup } from '../../server_core/appendToGroup';
import { getPrecedence, mergeRecords } from './mergeRecords';
import { deriveWineId } from './wineIds';
import { createWineRecord, type IdentifiedRecord, type WineRecord } from './wineRecord';
import { WineryRegistry, type RegisteredWinery } from './wineryRegistry';
import { getSpellingKey } from './winerySpelling';
import type { RegisteredWine } from './wineryWines';

interface WineOfWinery extends RegisteredWine {
  winery: RegisteredWinery;
}

/** In V8, `{ ...record, id }` is ten times slower. */
function identifyRecord(record: WineRecord, id: string, wineryId: string): IdentifiedRecord {
  return Object.assign(createWineRecord(record), { id, wineryId });
}

/** Assigns ids to records, and merges the records that describe one wine, in linear time. */
export class WineRegistry {
  /** For each published wine that turned out to be a duplicate, the wine that took its rows. */
  readonly successorIds = new Map<string, string>();
  private readonly wineries = new WineryRegistry();
  private readonly winesById = new Map<string, WineOfWinery>();
  private readonly winesByRowKey = new Map<string, WineOfWinery>();
  /** The previous winery of each wine that moved. */
  private readonly formerWineries = new Set<RegisteredWinery>();

  constructor(publishedRecords: IdentifiedRecord[] = []) {
    publishedRecords.forEach(record =>
      this.insertWine(record, this.wineries.restoreWinery(record)),
    );
  }

  /** A published record that nothing changed is returned as the same object. */
  listRecords(): IdentifiedRecord[] {
    return Array.from(this.winesById.values(), ({ record, winery }) =>
      record.wineryName === winery.name && record.wineryId === winery.id
        ? record
        : Object.assign(identifyRecord(record, record.id, winery.id), { wineryName: winery.name }),
    );
  }

  /** Within a source, a later record wins. Returns the id of each record's wine. */
  addRecords(records: WineRecord[]): string[] {
    const recordsBySpelling = new Map<string, WineRecord[]>();
    const siblingLists = records.map(record =>
      appendToGroup(recordsBySpelling, getSpellingKey(record), record),
    );
    const wines = records.map((record, index) => this.addRecord(record, siblingLists[index]));
    // The wines that remain in a winery name it, once those of a more trusted source have left.
    const wineries = this.resetNamePrecedences();
    wines.forEach((wine, index) => {
      if (wineries.has(wine.winery)) {
        this.applyWineryEdit(wine, records[index], siblingLists[index]);
      }
    });
    return wines.map(wine => wine.record.id);
  }

  /** Gives each winery that lost a wine the precedence of its remaining wines. Returns those wineries. */
  private resetNamePrecedences(): Set<RegisteredWinery> {
    const wineries = new Set(this.formerWineries);
    wineries.forEach(winery => (winery.namePrecedence = Infinity));
    for (const { record, winery } of this.winesById.values()) {
      if (wineries.has(winery)) {
        winery.namePrecedence = Math.min(winery.namePrecedence, getPrecedence(record));
      }
    }
    return wineries;
  }

  private addRecord(record: WineRecord, siblings: WineRecord[]): WineOfWinery {
    const linkedWine = record.rowKeys.map(rowKey => this.winesByRowKey.get(rowKey)).find(Boolean);
    if (linkedWine) {
      this.unlinkDuplicates(linkedWine, record);
      this.applyWineryEdit(linkedWine, record, siblings);
      return this.mergeRecord(linkedWine, record);
    }
    const winery = this.wineries.resolveWinery(siblings);
    const name = winery.wines.parseName(record);
    const sameWine = winery.wines.findSameWine(record, name);
    const id = sameWine?.record.id ?? deriveWineId(record, winery.id);
    const existingWine = this.winesById.get(id);
    if (existingWine) {
      return this.mergeRecord(existingWine, record);
    }
    return this.insertWine(identifyRecord(record, id, winery.id), winery, name.key);
  }

  /** Newer rules can merge rows that were published as separate wines. All but `wine` lose them. */
  private unlinkDuplicates(wine: WineOfWinery, { rowKeys }: WineRecord): void {
    for (const rowKey of rowKeys) {
      const other = this.winesByRowKey.get(rowKey);
      if (other && other !== wine && difference(other.record.rowKeys, rowKeys).length === 0) {
        this.unlinkWine(other, wine);
      }
    }
  }

  /** Returns the record of `duplicate` with the rows that it had. */
  private unlinkWine(duplicate: WineOfWinery, successor: WineOfWinery): WineRecord {
    const { record } = duplicate;
    record.rowKeys.forEach(rowKey => this.winesByRowKey.delete(rowKey));
    duplicate.record = { ...record, rowKeys: [] };
    this.successorIds.set(record.id, successor.record.id);
    return record;
  }

  /** A row that now names another winery moves its wine there. A respelling renames the winery. */
  private applyWineryEdit(wine: WineOfWinery, record: WineRecord, siblings: WineRecord[]): void {
    const precedence = getPrecedence(record);
    if (record.wineryName === wine.winery.name || precedence > wine.winery.namePrecedence) {
      return;
    }
    const namedWinery = this.wineries.findWineryByName(record);
    if (!namedWinery && getWineryKey(record.wineryName) === getWineryKey(wine.winery.name)) {
      Object.assign(wine.winery, { name: record.wineryName, namePrecedence: precedence });
    } else {
      this.formerWineries.add(wine.winery);
      wine.winery = namedWinery ?? this.wineries.resolveWinery(siblings);
      this.absorbNamesake(wine, record);
      wine.winery.wines.indexWine(wine);
    }
  }

  /** A winery that `wine` moves to may list it already, from a less trusted source. */
  private absorbNamesake(wine: WineOfWinery, record: WineRecord): void {
    const other = this.winesById.get(wine.winery.wines.findSameWine(record)?.record.id ?? '');
    const isDuplicate =
      other?.winery === wine.winery &&
      other.record.name === record.name &&
      other.record.rowKeys.length > 0 &&
      getPrecedence(other.record) > getPrecedence(wine.record);
    if (isDuplicate) {
      this.mergeRecord(wine, this.unlinkWine(other, wine));
    }
  }

  private mergeRecord(wine: WineOfWinery, record: WineRecord): WineOfWinery {
    // A row stays with the wine that it first joined, because members' records refer to that wine.
    const rowKeys = record.rowKeys.filter(rowKey => !this.winesByRowKey.has(rowKey));
    const previousName = wine.record.name;
    wine.record = mergeRecords(wine.record, { ...record, rowKeys });
    rowKeys.forEach(rowKey => this.winesByRowKey.set(rowKey, wine));
    if (wine.record.name !== previousName) {
      wine.winery.wines.indexWine(wine);
    }
    return wine;
  }

  private insertWine(record: IdentifiedRecord, winery: RegisteredWinery, nameKey?: string) {
    const wine: WineOfWinery = { record, winery, signature: null };
    winery.wines.indexWine(wine, nameKey);
    this.winesById.set(record.id, wine);
    record.rowKeys.forEach(rowKey => this.winesByRowKey.set(rowKey, wine));
    return wine;
  }
}
