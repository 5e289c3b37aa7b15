import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

/** Whether the device has a network. A request can still fail or hang while this is true. */
export function getIsOnline(): boolean {
  return onlineManager.isOnline();
}

export function subscribeToOnline(listener: (isOnline: boolean) => void): () => void {
  return onlineManager.subscribe(listener);
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnline, getIsOnline);
}
