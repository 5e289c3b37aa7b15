import isEqual from 'lodash/isEqual';
import { useStore } from 'zustand';
import { getMember, useMember } from './account';
import type { StoredFormat } from './formats/storedFormat';
import { createMemberStore, createPersistedStore } from './persistence';

/** Creates one persisted store for each account, and one for the guest. */
export function createUserStore<State extends object>(
  format: StoredFormat<State>,
  initialState: NoInfer<State>,
  mergeStates: (guestState: State, memberState: State) => NoInfer<State>,
) {
  const guestStore = createPersistedStore(format, initialState);
  const getMemberStore = createMemberStore(format, initialState);
  const getStore = (userId?: string) => (userId ? getMemberStore(userId) : guestStore);
  return {
    getMemberStore,
    /** Call it before an `await`, so that a late write goes to the account that started it. */
    getCurrentStore: () => getStore(getMember()?.id),
    useCurrentState: <Value>(selector: (state: State) => Value): Value =>
      useStore(getStore(useMember()?.id), selector),
    /** Moves the guest's state into the account of `userId`. */
    adoptGuestState(userId: string): void {
      const guestState = guestStore.getState();
      if (!isEqual(guestState, initialState)) {
        getMemberStore(userId).setState(memberState => mergeStates(guestState, memberState));
        guestStore.setState(initialState);
      }
    },
  };
}
