import { errorCodes, pick } from '@react-native-documents/picker';
import { dirname } from 'node:path';
import { fileURLToPath } from 'node:url';
import { FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import { files } from './files';

jest.mock('@react-native-documents/picker');

const DOCUMENT = { uri: 'content://downloads/1', name: 'cellar.csv', size: 3 };

beforeEach(() => {
  // The library's Jest mock omits mkdir.
  FileSystem.mkdir = jest.fn();
  FileSystem.filesystem.set(DOCUMENT.uri, 'YSxi');
});

test('pickFile reports the name and size without reading the file', async () => {
  pick.mockResolvedValue([DOCUMENT]);

  expect(await files.pickFile()).toMatchObject({ name: 'cellar.csv', byteCount: 3 });
  expect(FileSystem.readFile).not.toHaveBeenCalled();
});

test('readBase64 reads bytes, not decoded text', async () => {
  pick.mockResolvedValue([DOCUMENT]);
  const file = await files.pickFile();

  await file.readBase64();

  expect(FileSystem.readFile).toHaveBeenCalledWith(DOCUMENT.uri, 'base64');
});

test('pickFile measures a file whose provider reports no size', async () => {
  pick.mockResolvedValue([{ ...DOCUMENT, size: null }]);
  FileSystem.stat.mockResolvedValueOnce({ size: 2048 });

  expect((await files.pickFile()).byteCount).toBe(2048);
});

test('pickFile resolves to null when the user cancels', async () => {
  pick.mockRejectedValue({ code: errorCodes.OPERATION_CANCELED });

  expect(await files.pickFile()).toBeNull();
});

test('pickFile rethrows other failures', async () => {
  pick.mockRejectedValue(new Error('No presenter'));

  await expect(files.pickFile()).rejects.toThrow('No presenter');
});

test('shareFile shares the URL of a file that holds the text', async () => {
  await files.shareFile({ name: 'Rack #2.csv', mimeType: 'text/csv', text: 'Château' });

  const [{ url }] = Share.open.mock.lastCall;
  expect(FileSystem.filesystem.get(fileURLToPath(url))).toBe('Château');
});

test('deleteSharedFiles removes the directory of a shared file', async () => {
  await files.shareFile({ name: 'account.json', mimeType: 'application/json', text: '{}' });
  const [{ url }] = Share.open.mock.lastCall;
  FileSystem.exists.mockResolvedValueOnce(true);

  await files.deleteSharedFiles();

  expect(FileSystem.unlink).toHaveBeenLastCalledWith(dirname(fileURLToPath(url)));
});
