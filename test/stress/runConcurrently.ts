import times from 'lodash/times';

/** Calls `runTask` for each of `items`, with at most `concurrency` calls in progress. */
export function runConcurrently<Item>(
  items: Item[],
  concurrency: number,
  runTask: (item: Item) => Promise<unknown>,
): Promise<unknown> {
  const queue = items.values();
  return Promise.all(
    times(concurrency, async () => {
      for (const item of queue) {
        await runTask(item);
      }
    }),
  );
}
