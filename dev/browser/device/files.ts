import type { FileService } from '../../../src/device/types';

/** Opens the browser's file chooser. Resolves to an empty array if it is cancelled. */
export function chooseFiles(options: { accept?: string; multiple?: boolean }): Promise<File[]> {
  return new Promise(resolve => {
    const input = Object.assign(document.createElement('input'), { type: 'file' }, options);
    input.onchange = () => resolve(Array.from(input.files ?? []));
    input.oncancel = () => resolve([]);
    input.click();
  });
}

export function readBase64(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(String(reader.result).split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const files: FileService = {
  async pickFile() {
    const [file] = await chooseFiles({ multiple: false });
    if (!file) {
      return null;
    }
    return {
      name: file.name,
      byteCount: file.size,
      readBase64: () => readBase64(file),
      readText: () => file.text(),
    };
  },
  async shareFile({ name, mimeType, text }) {
    const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    URL.revokeObjectURL(href);
  },
  // A download leaves no copy in the app's storage.
  async deleteSharedFiles() {},
};
