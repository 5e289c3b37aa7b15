import { useSyncExternalStore } from 'react';
import { Keyboard } from 'react-native';

let keyboardHeight = 0;

function subscribeToKeyboard(onChange: () => void): () => void {
  function setHeight(height: number): void {
    keyboardHeight = height;
    onChange();
  }
  const subscriptions = [
    Keyboard.addListener('keyboardDidShow', event => setHeight(event.endCoordinates.height)),
    Keyboard.addListener('keyboardDidHide', () => setHeight(0)),
  ];
  return () => subscriptions.forEach(subscription => subscription.remove());
}

/** 0 while the keyboard is closed. */
export function useKeyboardHeight(): number {
  return useSyncExternalStore(subscribeToKeyboard, () => keyboardHeight);
}
