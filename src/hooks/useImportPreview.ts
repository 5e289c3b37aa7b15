import { AppError } from '@corklight/core/errors';
import {
  isBackupText,
  MAX_BACKUP_BYTES,
  omitImages,
  parseBackup,
  splitBackup,
} from '@corklight/core/transfer/backup';
import {
  assertImportSize,
  MAX_IMPORT_BYTES,
  type ImportAnswers,
  type ImportPreview,
} from '@corklight/core/transfer/imports';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { previewUpload, type Upload } from '../api/transfer';
import { getDevice } from '../device/deviceRegistry';
import type { PickedFile } from '../device/types';
import { showToast } from '../stores/toast';
import { getToday } from '../utils/calendarDates';
import { describeError } from '../utils/describeError';

/** Returns null unless `file` is a backup. */
async function readBackupFile(file: PickedFile) {
  const isJson = /\.json\b/i.test(file.name);
  if (isJson && file.byteCount > MAX_BACKUP_BYTES) {
    throw new AppError('invalid-argument', 'This backup is larger than 200 MB.');
  }
  const isLarge = file.byteCount > MAX_IMPORT_BYTES && file.byteCount <= MAX_BACKUP_BYTES;
  // A file that is not UTF-8 is no backup.
  const text = isJson || isLarge ? await file.readText().catch(() => '') : '';
  return isBackupText(text) ? parseBackup(text) : null;
}

async function readUpload(file: PickedFile): Promise<Upload> {
  const options = { fileName: file.name, today: getToday() };
  const backup = await readBackupFile(file);
  if (backup) {
    return {
      options: { ...options, encoding: 'utf8' },
      parts: splitBackup(backup),
      previewParts: splitBackup(omitImages(backup)),
    };
  }
  assertImportSize(file.byteCount);
  const parts = [await file.readBase64()];
  return { options, parts, previewParts: parts };
}

export interface ReviewedUpload {
  upload: Upload;
  preview: ImportPreview;
}

/** Chooses a file and keeps its preview current. The last preview stays while the next one loads. */
export function useImportPreview(onFilePicked: () => void) {
  const [reviewed, setReviewed] = useState<ReviewedUpload | null>(null);
  const request = useMutation({ mutationFn: previewUpload, gcTime: 0 });

  function loadPreview(upload: Upload, onError?: (error: Error) => void): void {
    request.mutate(upload, { onSuccess: preview => setReviewed({ upload, preview }), onError });
  }

  const pickFile = useMutation({
    mutationFn: async () => {
      const file = await getDevice().files.pickFile();
      if (file) {
        const upload = await readUpload(file);
        onFilePicked();
        setReviewed(null);
        loadPreview(upload);
      }
    },
  });

  const latestUpload = request.isPending ? request.variables : reviewed?.upload;

  function changeAnswers(answers: ImportAnswers): void {
    if (latestUpload) {
      const upload = { ...latestUpload, options: { ...latestUpload.options, ...answers } };
      loadPreview(upload, error => showToast(describeError(error), { kind: 'error' }));
    }
  }

  function resetPreview(): void {
    setReviewed(null);
    pickFile.reset();
    request.reset();
  }

  const answers: ImportAnswers = latestUpload?.options ?? {};
  return { reviewed, answers, request, pickFile, loadPreview, changeAnswers, resetPreview };
}
