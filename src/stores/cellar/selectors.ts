import { listCellarItems } from '@corklight/core/cellar/cellarItems';
import { listJournalEntries } from '@corklight/core/cellar/journalEntries';
import { listChangedIds } from '@corklight/core/cellar/operations';
import type { TableName } from '@corklight/core/cellar/tables';
import type { CellarContents } from '@corklight/core/cellar/wineLookup';
import { listPastWines } from '@corklight/core/transfer/pastWines';
import { shallow } from 'zustand/shallow';
import { isPendingEntry } from './outboxStorage';
import type { ReplicaState } from './replica';

export type ReplicaSelector<Value> = (state: ReplicaState) => Value;

/** Calculates its value once for all components, and again only when an input changes. */
function createSelector<Value>(
  selectInputs: ReplicaSelector<unknown[]>,
  calculateValue: ReplicaSelector<Value>,
): ReplicaSelector<Value> {
  let latest: { inputs: unknown[]; value: Value } | undefined;
  return state => {
    const inputs = selectInputs(state);
    if (!latest || !shallow(latest.inputs, inputs)) {
      latest = { inputs, value: calculateValue(state) };
    }
    return latest.value;
  };
}

/** An empty list is undefined until `table` is downloaded: a failed load must not look empty. */
function createListSelector<Item>(
  table: TableName,
  listItems: (contents: CellarContents) => Item[],
) {
  const isDownloaded = ({ cache }: ReplicaState) => cache.cursors[table] !== undefined;
  const selectItems = createSelector(
    ({ contents: { tables, wines, privateStyles } }) => [
      tables[table],
      tables.cellarCollections,
      tables.privateWines,
      wines,
      privateStyles,
      // Drink windows depend on it.
      new Date().getFullYear(),
    ],
    ({ contents }) => listItems(contents),
  );
  return (state: ReplicaState) => {
    const items = selectItems(state);
    return items.length > 0 || isDownloaded(state) ? items : undefined;
  };
}

export const selectCellarItems = createListSelector('cellarBottles', listCellarItems);
export const selectPastWines = createListSelector('cellarBottles', listPastWines);
export const selectJournalEntries = createListSelector('tastings', listJournalEntries);

/** The ids of the records with an edit that is waiting to be sent. */
export const selectPendingIds = createSelector(
  ({ outbox }) => [outbox],
  ({ outbox }) =>
    new Set(outbox.filter(isPendingEntry).flatMap(entry => listChangedIds(entry.operation))),
);
