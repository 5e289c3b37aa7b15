import {
  exportAccountPageContract,
  exportCsvPageContract,
  joinAccountPages,
  joinCsvPages,
  type AccountPage,
  type CsvKind,
  type CsvPage,
} from '@corklight/core/transfer/exports';
import {
  commitImportContract,
  importProgressSchema,
  listImportsContract,
  pauseImportContract,
  previewImportContract,
  undoImportContract,
  type ImportPreview,
  type ImportProgress,
  type ImportRecord,
  type ImportRequest,
} from '@corklight/core/transfer/imports';
import { mergePreviews } from '@corklight/core/transfer/mergePreviews';
import noop from 'lodash/noop';
import sumBy from 'lodash/sumBy';
import { callFunction } from './callFunction';
import { runRequestAs } from './request';
import { streamFunction } from './streamFunction';

/** Allows for a 10 MB upload on a slow connection. */
const TRANSFER_TIMEOUT_MS = 180_000;

/** Receives the completed share, from 0 to 1. */
type ProgressListener = (fraction: number) => void;

function createStreamOptions(onProgress: ProgressListener) {
  let totalCount = 1;
  function onChunk({ remainingCount }: ImportProgress): void {
    totalCount = Math.max(totalCount, remainingCount);
    onProgress(1 - remainingCount / totalCount);
  }
  return { chunkSchema: importProgressSchema, onChunk };
}

/** Sends requests until a response `isFinal`. Rejects if `userId` signs out in between. */
async function collectResponses<Response>(
  userId: string,
  sendRequest: (previous: NoInfer<Response> | undefined) => Promise<Response>,
  isFinal: (response: Response) => boolean,
): Promise<Response[]> {
  const responses: Response[] = [];
  do {
    responses.push(
      await runRequestAs(userId, () => sendRequest(responses.at(-1)), TRANSFER_TIMEOUT_MS),
    );
  } while (!responses.some(isFinal));
  return responses;
}

/** A file, as the contents of one request or, for a large backup, several. */
export interface Upload {
  options: Omit<ImportRequest, 'content'>;
  parts: string[];
  /** `parts` without what a preview does not need. */
  previewParts: string[];
}

export async function previewUpload({ options, previewParts }: Upload): Promise<ImportPreview> {
  const previews: ImportPreview[] = [];
  for (const content of previewParts) {
    const request = { ...options, content };
    previews.push(await callFunction(previewImportContract, request, TRANSFER_TIMEOUT_MS));
  }
  return mergePreviews(previews);
}

/** Runs the import until it is complete or `isPauseRequested` returns true. */
export async function commitImport(
  userId: string,
  request: ImportRequest,
  onProgress: ProgressListener,
  isPauseRequested: () => boolean,
) {
  const streamOptions = createStreamOptions(fraction => {
    onProgress(fraction);
    // A chunk proves that the import exists on the server. The next chunk repeats a failed request.
    if (isPauseRequested()) {
      callFunction(pauseImportContract, {}).catch(noop);
    }
  });
  const responses = await collectResponses(
    userId,
    () => streamFunction(commitImportContract, request, streamOptions),
    response => response.remainingCount === 0 || isPauseRequested(),
  );
  return {
    importId: responses[0].importId,
    isComplete: responses.some(response => response.remainingCount === 0),
  };
}

/** Commits the parts in order. The server records those of one backup as one import. */
export async function commitUpload(
  userId: string,
  { options, parts }: Upload,
  onProgress: ProgressListener,
  isPauseRequested: () => boolean,
) {
  let importId: string | null = null;
  for (const [index, content] of parts.entries()) {
    const onPartProgress = (fraction: number) => onProgress((index + fraction) / parts.length);
    const result = await commitImport(
      userId,
      { ...options, content },
      onPartProgress,
      isPauseRequested,
    );
    importId = result.importId ?? importId;
    if (!result.isComplete || (isPauseRequested() && index < parts.length - 1)) {
      return { importId, isComplete: false };
    }
  }
  return { importId, isComplete: true };
}

/** Resolves to the number of records that were kept because the member had edited them. */
export async function undoImport(
  userId: string,
  importId: string,
  onProgress: ProgressListener,
): Promise<number> {
  const streamOptions = createStreamOptions(onProgress);
  const responses = await collectResponses(
    userId,
    () => streamFunction(undoImportContract, { importId }, streamOptions),
    response => response.remainingCount === 0,
  );
  return sumBy(responses, 'keptCount');
}

export async function fetchImports(): Promise<ImportRecord[]> {
  return (await callFunction(listImportsContract, {})).imports;
}

export async function fetchCsvExport(userId: string, kind: CsvKind): Promise<string> {
  const pages = await collectResponses<CsvPage>(
    userId,
    page =>
      callFunction(
        exportCsvPageContract,
        { kind, cursor: page?.nextCursor ?? null },
        TRANSFER_TIMEOUT_MS,
      ),
    page => page.nextCursor === null,
  );
  return joinCsvPages(pages);
}

export async function fetchAccountExport(userId: string): Promise<string> {
  const pages = await collectResponses<AccountPage>(
    userId,
    page =>
      callFunction(
        exportAccountPageContract,
        { cursor: page?.nextCursor ?? null },
        TRANSFER_TIMEOUT_MS,
      ),
    page => page.nextCursor === null,
  );
  return joinAccountPages(pages, new Date());
}
