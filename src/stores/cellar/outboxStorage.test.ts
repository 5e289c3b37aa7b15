import { reportError } from '../../utils/errorReporting';
import { createOutboxStorage } from './outboxStorage';

jest.mock('../../utils/errorReporting');

test('a failed write is reported, and rejects with a message that names the storage', async () => {
  const error = new Error('SQLITE_FULL');
  const storage = createOutboxStorage({ setItem: () => Promise.reject(error) }, 'ana');
  await expect(storage.saveEntry({ operation: { id: 'edit' } })).rejects.toThrow('storage');
  expect(reportError).toHaveBeenCalledWith(error, expect.objectContaining({ kind: 'storage' }));
});
