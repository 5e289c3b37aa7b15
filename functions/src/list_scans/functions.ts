import {
  correctListEntryContract,
  deleteListScanContract,
  parseWineListContract,
  renameListScanContract,
  setListMealContract,
} from '@corklight/core/list_scans/listScan';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { MODEL_SECRETS } from '../services/modelServerChat';
import type { Services } from '../services/services';
import { correctListEntry, retakeListPage, scanWineList, setListMeal } from './listScans';
import { deleteListScan, updateListScan } from './listScanStore';

export function createListScanFunctions(services: Services) {
  return {
    parseWineList: createCallable(
      parseWineListContract,
      { access: 'member', runtime: RUNTIMES.ocr, secrets: MODEL_SECRETS },
      async ({ images, meal, retake }, { user, sendChunk }) => {
        const upload = {
          userId: user.id,
          images: images.map(image => Buffer.from(image, 'base64')),
          onProgress: (completedPageCount: number) => sendChunk({ completedPageCount }),
        };
        return {
          listScan: retake
            ? await retakeListPage(services, upload, retake)
            : await scanWineList(services, upload, meal || null),
        };
      },
    ),

    setListMeal: createCallable(
      setListMealContract,
      { access: 'member', runtime: RUNTIMES.model, secrets: MODEL_SECRETS },
      async ({ listScanId, meal }, { user }) => ({
        listScan: await setListMeal(services.chat, user.id, listScanId, meal || null),
      }),
    ),

    correctListEntry: createCallable(
      correctListEntryContract,
      { access: 'member', runtime: RUNTIMES.model, secrets: MODEL_SECRETS },
      async (correction, { user }) => ({
        listScan: await correctListEntry(services.chat, user.id, correction),
      }),
    ),

    renameListScan: createCallable(
      renameListScanContract,
      { access: 'member', runtime: RUNTIMES.standard },
      async ({ listScanId, name }, { user }) => ({
        listScan: await updateListScan(user.id, listScanId, () => ({ name: name || null })),
      }),
    ),

    deleteListScan: createCallable(
      deleteListScanContract,
      { access: 'member', runtime: RUNTIMES.standard },
      async ({ listScanId }, { user }) => {
        await deleteListScan(user.id, listScanId);
        return {};
      },
    ),
  };
}
