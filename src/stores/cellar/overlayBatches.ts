import type { SyncedRecord } from '@corklight/core/cellar/syncedRecord';
import type { RecordBatch, Tables } from '@corklight/core/cellar/tables';
import once from 'lodash/once';

type Table = ReadonlyMap<string, SyncedRecord>;

const MAX_OVERLAY_SIZE = 100;

/** A table with a few records replaced. The whole table is copied only if it is iterated. */
class OverlayTable implements Table {
  readonly base: Table;
  readonly overlay: Table;
  private readonly getMerged = once((): Table => {
    const merged = new Map(this.base);
    this.overlay.forEach((record, id) => merged.set(id, record));
    return merged;
  });

  constructor(base: Table, overlay: Table) {
    this.base = base;
    this.overlay = overlay;
  }

  addRecords(records: SyncedRecord[]): Table {
    const entries = records.map(record => [record.id, record] as const);
    return this.overlay.size < MAX_OVERLAY_SIZE
      ? new OverlayTable(this.base, new Map([...this.overlay, ...entries]))
      : new OverlayTable(this.getMerged(), new Map(entries));
  }

  get size(): number {
    return this.getMerged().size;
  }

  get = (id: string) => this.overlay.get(id) ?? this.base.get(id);
  has = (id: string) => this.get(id) !== undefined;
  keys = () => this.getMerged().keys();
  values = () => this.getMerged().values();
  entries = () => this.getMerged().entries();
  forEach: Table['forEach'] = callback => this.getMerged().forEach(callback);
  [Symbol.iterator] = this.entries;
}

/** Like mergeBatches, in a time that does not depend on the size of the tables. */
export function overlayBatches(tables: Tables, batches: readonly RecordBatch[]): Tables {
  return batches
    .filter(({ records }) => records.length > 0)
    .reduce((result, { table: name, records }) => {
      const table: Table = result[name];
      const overlayTable =
        table instanceof OverlayTable ? table : new OverlayTable(table, new Map());
      return { ...result, [name]: overlayTable.addRecords(records) };
    }, tables);
}
