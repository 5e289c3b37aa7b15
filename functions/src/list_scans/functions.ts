import {
  correctListEntryContract,
  deleteListScanContract,
  parseWineListContract,
  setListMealContract,
} from '@corklight/core/list_scans/listScan';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { MODEL_SECRETS } from '../services/modelServerChat';
import type { Services } from '../services/services';
import { correctListEntry, scanWineList, setListMeal } from './listScans';
import { deleteListScan } from './listScanStore';

export function createListScanFunctions(services: Services) {
  return {
    parseWineList: createCallable(
      parseWineListContract,
      { access: 'member', runtime: RUNTIMES.ocr, secrets: MODEL_SECRETS },
      async ({ images, meal }, { user, sendChunk }) => ({
        listScan: await scanWineList(services, {
          userId: user.id,
          images: images.map(image => Buffer.from(image, 'base64')),
          meal: meal || null,
          onProgress: completedPageCount => sendChunk({ completedPageCount }),
        }),
      }),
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
