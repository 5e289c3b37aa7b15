import { AppError } from '@corklight/core/errors';
import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { signInWithEmailCode } from '../../api/auth';
import { queryClient } from '../../stores/queryCache';
import { CodeForm } from './CodeForm';

jest.mock('../../api/auth', () => ({
  requestEmailCode: jest.fn(),
  signInWithEmailCode: jest.fn(),
}));
jest.useFakeTimers();

test('a new code clears the expired code and its error', async () => {
  signInWithEmailCode.mockRejectedValue(new AppError('failed-precondition', 'Expired.'));
  const delivery = { email: 'ana@example.com', isNew: true, resendAt: 0 };
  render(
    <QueryClientProvider client={queryClient}>
      <CodeForm delivery={delivery} onCodeSent={jest.fn()} />
    </QueryClientProvider>,
  );
  fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');
  await screen.findByText('Expired.');

  fireEvent.press(screen.getByLabelText('Send a new code'));
  await screen.findByLabelText('Continue');

  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  expect(screen.queryByText('Expired.')).toBeNull();
});
