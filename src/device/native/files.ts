import { errorCodes, pick } from '@react-native-documents/picker';
import { Dirs, FileSystem } from 'react-native-file-access';
import Share from 'react-native-share';
import type { FileService } from '../types';
import { hasNativeErrorCode } from './hasNativeErrorCode';

const EXPORT_DIRECTORY = `${Dirs.CacheDir}/exports`;

async function deleteSharedFiles(): Promise<void> {
  if (await FileSystem.exists(EXPORT_DIRECTORY)) {
    await FileSystem.unlink(EXPORT_DIRECTORY);
  }
}

export const files: FileService = {
  async pickFile() {
    try {
      // No type filter: Android's document providers disagree on the MIME type of a CSV file.
      const [{ uri, name, size }] = await pick();
      return {
        name: name ?? 'Untitled',
        byteCount: size ?? (await FileSystem.stat(uri)).size,
        readBase64: () => FileSystem.readFile(uri, 'base64'),
        readText: () => FileSystem.readFile(uri, 'utf8'),
      };
    } catch (error) {
      if (hasNativeErrorCode(error, errorCodes.OPERATION_CANCELED)) {
        return null;
      }
      throw error;
    }
  },

  async shareFile({ name, mimeType, text }) {
    await deleteSharedFiles();
    await FileSystem.mkdir(EXPORT_DIRECTORY);
    // The file stays in the cache: on Android the receiving app reads it after `open` resolves.
    await FileSystem.writeFile(`${EXPORT_DIRECTORY}/${name}`, text);
    await Share.open({
      url: `file://${EXPORT_DIRECTORY}/${encodeURIComponent(name)}`,
      type: mimeType,
      failOnCancel: false,
    });
  },

  deleteSharedFiles,
};
