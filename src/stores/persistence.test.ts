import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

const NOTES_FORMAT = { name: 'notes', schema: z.object({ notes: z.array(z.string()) }) };
const EMPTY_STATE = { notes: [] };
const SAVED_STATE = { notes: ['Cherry'] };
const captureError = jest.fn();

/** Returns a new instance of the module, as after a restart, over the same AsyncStorage. */
function importPersistence() {
  let persistence;
  jest.isolateModules(() => {
    require('../utils/errorReporting').registerErrorReporter({ captureError });
    persistence = require('./persistence');
  });
  return persistence;
}

async function restartApp() {
  const persistence = importPersistence();
  await persistence.loadPersistedStores();
  return persistence;
}

async function openStore(format = NOTES_FORMAT) {
  return (await restartApp()).createPersistedStore(format, EMPTY_STATE);
}

async function readStoredTexts() {
  return Object.values(await AsyncStorage.getMany(await AsyncStorage.getAllKeys()));
}

beforeEach(() => AsyncStorage.clear());

describe('a persisted store', () => {
  beforeEach(async () => (await openStore()).setState(SAVED_STATE));

  test('created before the load gets its state from the load', async () => {
    const { createPersistedStore, loadPersistedStores } = importPersistence();
    const store = createPersistedStore(NOTES_FORMAT, EMPTY_STATE);
    await loadPersistedStores();
    expect(store.getState()).toEqual(SAVED_STATE);
  });

  test('created after the load has its state at once', async () => {
    const { createPersistedStore } = await restartApp();
    expect(createPersistedStore(NOTES_FORMAT, EMPTY_STATE).getState()).toEqual(SAVED_STATE);
  });

  test('runs each migration once, in order', async () => {
    const [addPlum, addOak, addSmoke] = ['Plum', 'Oak', 'Smoke'].map(note => state => ({
      notes: [...state.notes, note],
    }));
    await (await openStore({ ...NOTES_FORMAT, migrations: [addPlum] })).setState({});
    const store = await openStore({ ...NOTES_FORMAT, migrations: [addPlum, addOak, addSmoke] });
    expect(store.getState().notes).toEqual(['Cherry', 'Plum', 'Oak', 'Smoke']);
  });

  test('writes nothing after AsyncStorage failed to load', async () => {
    jest.spyOn(AsyncStorage, 'getMany').mockRejectedValueOnce(new Error('Database is locked.'));
    await (await openStore()).setState({ notes: ['Plum'] });
    expect((await openStore()).getState()).toEqual(SAVED_STATE);
  });

  test('reports a failed write', async () => {
    const error = new Error('Disk is full.');
    jest.spyOn(AsyncStorage, 'setMany').mockRejectedValueOnce(error);
    await (await openStore()).setState({ notes: ['Plum'] });
    expect(captureError).toHaveBeenCalledWith(error, { kind: 'storage', source: 'notes' });
  });
});

describe.each([
  ['truncated JSON', '{"state":{"notes":["Che'],
  ['another shape', '{"state":{"notes":"Cherry"},"version":1}'],
  ['a later version', '{"state":{"notes":["Cherry"]},"version":2}'],
])('stored state with %s', (_description, text) => {
  beforeEach(() => AsyncStorage.setItem('notes', text));

  test('is reported, and the store starts empty', async () => {
    expect((await openStore()).getState()).toEqual(EMPTY_STATE);
    expect(captureError).toHaveBeenCalledWith(expect.anything(), {
      kind: 'storage',
      source: 'notes',
    });
  });

  test('is backed up when it is overwritten', async () => {
    await (await openStore()).setState(SAVED_STATE);
    expect(await readStoredTexts()).toContain(text);
    expect((await openStore()).getState()).toEqual(SAVED_STATE);
  });

  test('leaves no backup after an account deletion', async () => {
    await (await openStore()).setState(SAVED_STATE);
    await (await restartApp()).removeMemberStores('ana');
    expect(await readStoredTexts()).not.toContain(text);
  });
});

describe('a member store', () => {
  let persistence;
  let getStore;

  async function reopenStores() {
    persistence = await restartApp();
    getStore = persistence.createMemberStore(NOTES_FORMAT, EMPTY_STATE);
  }

  beforeEach(async () => {
    await reopenStores();
    await getStore('ana').setState(SAVED_STATE);
    await reopenStores();
  });

  test('keeps its state through a restart', () => {
    expect(getStore('ana').getState()).toEqual(SAVED_STATE);
  });

  test('is empty for another account', () => {
    expect(getStore('ben').getState()).toEqual(EMPTY_STATE);
  });

  test('is removed with its account, even if it was not opened', async () => {
    await persistence.removeMemberStores('ana');
    expect(await readStoredTexts()).toEqual([]);
  });

  test('stores nothing after its account is removed', async () => {
    await persistence.removeMemberStores('ana');
    await getStore('ana').setState({ notes: ['Plum'] });
    expect(await readStoredTexts()).toEqual([]);
  });

  test('outlasts the removal of another account', async () => {
    await persistence.removeMemberStores('an');
    await reopenStores();
    expect(getStore('ana').getState()).toEqual(SAVED_STATE);
  });
});
