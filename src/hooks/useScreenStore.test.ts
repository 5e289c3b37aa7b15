import { useNavigation } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';
import noop from 'lodash/noop';
import { createStore } from 'zustand';
import { useScreenStore } from './useScreenStore';

jest.mock('@react-navigation/native', () => ({ useNavigation: jest.fn() }));
jest.useFakeTimers();

function renderAndIncrement(isFocused) {
  const navigation = { isFocused: () => isFocused, addListener: jest.fn(() => noop) };
  useNavigation.mockReturnValue(navigation);
  const store = createStore(() => ({ count: 0 }));
  const { result } = renderHook(() => useScreenStore(store, state => state.count));
  act(() => store.setState({ count: 1 }));
  return { result, emitFocus: navigation.addListener.mock.calls[0][1] };
}

test('a focused screen is updated at once', () => {
  expect(renderAndIncrement(true).result.current).toBe(1);
});

test('a covered screen is updated after a delay', () => {
  const { result } = renderAndIncrement(false);
  const initialCount = result.current;
  act(() => jest.runAllTimers());
  expect([initialCount, result.current]).toEqual([0, 1]);
});

test('a covered screen is updated when it regains focus', () => {
  const { result, emitFocus } = renderAndIncrement(false);
  act(() => emitFocus());
  expect(result.current).toBe(1);
});
