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
  previewImportContract,
  undoImportContract,
  type ImportPreview,
  type ImportProgress,
  type ImportRecord,
  type ImportRequest,
} from '@corklight/core/transfer/imports';
import sumBy from 'lodash/sumBy';
import { callFunction } from './callFunction';
import { runRequestAs } from './request';
import { streamFunction } from './streamFunction';

/** Allows for a 10 MB upload on a slow connection. */
const TRANSFER_TIMEOUT_MS = 180_000;

interface ProgressOptions {
  /** Receives the completed share, from 0 to 1. */
  onProgress(fraction: number): void;
  signal?: AbortSignal;
}

function createStreamOptions({ onProgress, signal }: ProgressOptions) {
  let totalCount = 1;
  function onChunk({ remainingCount }: ImportProgress): void {
    totalCount = Math.max(totalCount, remainingCount);
    onProgress(1 - remainingCount / totalCount);
  }
  return { chunkSchema: importProgressSchema, onChunk, signal };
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

export function previewImport(request: ImportRequest): Promise<ImportPreview> {
  return callFunction(previewImportContract, request, TRANSFER_TIMEOUT_MS);
}

/** Resolves to the import's id, or to null if the file changed nothing. */
export async function commitImport(
  userId: string,
  request: ImportRequest,
  options: ProgressOptions,
): Promise<string | null> {
  const streamOptions = createStreamOptions(options);
  const [{ importId }] = await collectResponses(
    userId,
    () => streamFunction(commitImportContract, request, streamOptions),
    response => response.remainingCount === 0,
  );
  return importId;
}

/** Resolves to the number of records that were kept because the member had edited them. */
export async function undoImport(
  userId: string,
  importId: string,
  options: ProgressOptions,
): Promise<number> {
  const streamOptions = createStreamOptions(options);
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
