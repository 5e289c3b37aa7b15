import { FileSystem } from 'react-native-file-access';
import { blobStore } from './blobStore';

const moveFile = FileSystem.mv.getMockImplementation();

async function writeTruncatedFile(path, value) {
  FileSystem.filesystem.set(path, value.slice(0, 1));
  throw new Error('Disk full');
}

/** iOS deletes the target of a move first. */
async function interruptMove(_source, target) {
  FileSystem.filesystem.delete(target);
  throw new Error('Interrupted');
}

beforeEach(async () => {
  FileSystem.filesystem.clear();
  await blobStore.setItem('cellar', 'old');
});

test('returns null for an unknown key', async () => {
  expect(await blobStore.getItem('journal')).toBeNull();
});

test('applies concurrent operations in call order', async () => {
  const [, , value] = await Promise.all([
    blobStore.setItem('cellar', 'first'),
    blobStore.setItem('cellar', 'second'),
    blobStore.getItem('cellar'),
  ]);

  expect(value).toBe('second');
});

test('keeps the old value when a write is truncated', async () => {
  FileSystem.writeFile.mockImplementationOnce(writeTruncatedFile);

  await expect(blobStore.setItem('cellar', 'new')).rejects.toThrow('Disk full');

  expect(await blobStore.getItem('cellar')).toBe('old');
});

test('returns the new value when the last rename is interrupted', async () => {
  FileSystem.mv.mockImplementationOnce(moveFile).mockImplementationOnce(interruptMove);

  await expect(blobStore.setItem('cellar', 'new')).rejects.toThrow('Interrupted');

  expect(await blobStore.getItem('cellar')).toBe('new');
});

test('removeItem also deletes the remains of a failed write', async () => {
  FileSystem.writeFile.mockImplementationOnce(writeTruncatedFile);
  await expect(blobStore.setItem('cellar', 'new')).rejects.toThrow('Disk full');

  await blobStore.removeItem('cellar');

  expect(FileSystem.filesystem.size).toBe(0);
});

test('rejects a key that contains a path', async () => {
  await expect(blobStore.setItem('../cellar', 'new')).rejects.toThrow('Blob key "../cellar"');
});
