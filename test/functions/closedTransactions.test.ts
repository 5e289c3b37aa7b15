import { firestore } from '../support/admin';

test('a transaction that the emulator closed is run again', async () => {
  const body = jest
    .fn()
    .mockRejectedValueOnce(new Error('3 INVALID_ARGUMENT: Transaction is invalid or closed.'))
    .mockResolvedValue('committed');
  expect(await firestore.runTransaction(body)).toBe('committed');
});
