import { exportAccountPageContract, exportCsvPageContract } from '@corklight/core/transfer/exports';
import {
  commitImportContract,
  listImportsContract,
  pauseImportContract,
  previewImportContract,
  undoImportContract,
} from '@corklight/core/transfer/imports';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { commitImport, pauseImport } from './commitImport';
import { exportAccountPage } from './exportAccountPage';
import { exportCsvPage } from './exportCsvPage';
import { listImports } from './importStore';
import { prepareImport } from './prepareImport';
import { undoImport } from './undoImport';

const BULK_OPTIONS = { access: 'member', runtime: RUNTIMES.bulk } as const;
const IMPORT_OPTIONS = { access: 'member', runtime: RUNTIMES.import } as const;
const STANDARD_OPTIONS = { access: 'member', runtime: RUNTIMES.standard } as const;

export function createTransferFunctions() {
  return {
    previewImport: createCallable(
      previewImportContract,
      IMPORT_OPTIONS,
      async (request, { user }) => (await prepareImport(user.id, request)).preview,
    ),
    commitImport: createCallable(commitImportContract, IMPORT_OPTIONS, (request, context) =>
      commitImport(context.user.id, request, context),
    ),
    pauseImport: createCallable(
      pauseImportContract,
      STANDARD_OPTIONS,
      async (_request, { user }) => {
        await pauseImport(user.id);
        return {};
      },
    ),
    undoImport: createCallable(undoImportContract, IMPORT_OPTIONS, ({ importId }, context) =>
      undoImport(context.user.id, importId, context),
    ),
    listImports: createCallable(
      listImportsContract,
      STANDARD_OPTIONS,
      async (_request, { user }) => ({ imports: await listImports(user.id) }),
    ),
    exportCsvPage: createCallable(
      exportCsvPageContract,
      BULK_OPTIONS,
      ({ kind, cursor }, { user }) => exportCsvPage(user.id, kind, cursor),
    ),
    exportAccountPage: createCallable(
      exportAccountPageContract,
      BULK_OPTIONS,
      ({ cursor }, { user }) => exportAccountPage(user.id, cursor),
    ),
  };
}
