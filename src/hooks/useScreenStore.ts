import { useNavigation } from '@react-navigation/native';
import debounce from 'lodash/debounce';
import { useCallback, useSyncExternalStore } from 'react';
import type { StoreApi } from 'zustand';

/** Longer than a frame, and shorter than the time until a back gesture can uncover a screen. */
const COVERED_UPDATE_DELAY_MS = 200;

/**
 * Like zustand's useStore, but a screen that another covers is updated after a delay, or when it
 * regains focus. An edit is therefore painted before the lists behind it are calculated again.
 * useDeferredValue is no substitute: FlashList crashes after React discards a deferred render.
 */
export function useScreenStore<State, Value>(
  store: StoreApi<State>,
  selector: (state: State) => Value,
): Value {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (notify: () => void) => {
      const notifyLater = debounce(notify, COVERED_UPDATE_DELAY_MS);
      const cleanups = [
        store.subscribe(() => (navigation.isFocused() ? notify() : notifyLater())),
        navigation.addListener('focus', notifyLater.flush),
        notifyLater.cancel,
      ];
      return () => cleanups.forEach(cleanUp => cleanUp());
    },
    [store, navigation],
  );
  return useSyncExternalStore(subscribe, () => selector(store.getState()));
}
