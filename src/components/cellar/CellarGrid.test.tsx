import { createCellarItem, EMPTY_CELLAR_FILTER } from '@corklight/core/cellar/cellarItems';
import { QueryClientProvider } from '@tanstack/react-query';
import times from 'lodash/times';
import { create } from 'react-test-renderer';
import Scheduler from 'scheduler';
import { create as createStore } from 'zustand';
import { buildBottle, OWNER_ID } from '../../../test/support/cellarRecords';
import { EMPTY_CACHE } from '../../stores/cellar/cacheStorage';
import { queryClient } from '../../stores/queryCache';
import { BottleTile } from './BottleTile';
import { CellarGrid } from './CellarGrid';

// This scheduler can pause a concurrent render after a tile. `act` never pauses one.
jest.mock('scheduler', () => require('scheduler/unstable_mock'));
jest.mock('./BottleTile', () => ({ BottleTile: ({ item }) => require('scheduler').log(item.id) }));
jest.mock('./CellarChips', () => ({ CellarChips: () => null }));
jest.mock('./RecordControls', () => ({ SortBar: () => null }));
jest.mock('./RefusalList', () => ({ RefusalList: () => null }));
jest.mock('../common/EmptyState', () => ({ EmptyState: () => null }));
jest.mock('../../stores/cellar/cellarStore', () => ({}));
jest.useFakeTimers();
global.IS_REACT_ACT_ENVIRONMENT = false;

const useItemStore = createStore(() => ({ items: [] }));
let renderer;

function Cellar() {
  const { items } = useItemStore();
  return (
    <QueryClientProvider client={queryClient}>
      <CellarGrid userId={OWNER_ID} items={items} filter={EMPTY_CELLAR_FILTER} />
    </QueryClientProvider>
  );
}

function setItemCount(count) {
  useItemStore.setState({
    items: times(count, () => createCellarItem(EMPTY_CACHE, buildBottle())),
  });
}

/** Resolves before any timer or idle callback has run. */
async function flushRenders() {
  await Promise.resolve();
  jest.runAllTicks();
  Scheduler.unstable_flushAllWithoutAsserting();
  Scheduler.unstable_clearLog();
}

async function flushIdleWork() {
  await jest.advanceTimersByTimeAsync(1000);
  await flushRenders();
}

async function openCellar(itemCount) {
  setItemCount(itemCount);
  renderer = create(<Cellar />, { unstable_isConcurrent: true });
  await flushRenders();
}

const countTiles = () => renderer.root.findAllByType(BottleTile).length;

afterEach(() => renderer.unmount());

test('the first paint renders only the top rows', async () => {
  await openCellar(600);
  expect(countTiles()).toBe(4);
});

test('the other rows follow when the thread is idle', async () => {
  await openCellar(12);
  await flushIdleWork();
  expect(countTiles()).toBe(12);
});

test('bottles that a sync adds are listed although another update interrupts their render', async () => {
  await openCellar(1);
  await flushIdleWork();

  setItemCount(6);
  jest.runAllTicks();
  Scheduler.unstable_flushNumberOfYields(1);
  setItemCount(7);
  await flushRenders();
  expect(countTiles()).toBe(7);
});
