import { render, screen } from '@testing-library/react-native';
import { App } from '../App';

jest.mock('./startApp', () => ({ startApp: async () => {} }));
jest.mock('./navigation/AppNavigator', () => ({
  AppNavigator() {
    throw new TypeError('wine is undefined');
  },
}));
jest.useFakeTimers();

test('a screen that crashes is reported', async () => {
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const captureError = jest.fn();
  render(<App errorReporter={{ captureError }} />);

  await screen.findByText('Something went wrong');
  expect(captureError).toHaveBeenCalledWith(expect.any(TypeError), { kind: 'crash' });
});
