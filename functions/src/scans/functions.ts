import {
  correctListEntryContract,
  deleteListScanContract,
  parseWineListContract,
  setListMealContract,
} from '@corklight/core/list_scans/listScan';
import {
  lookUpBarcodeContract,
  recognizeLabelContract,
  rememberBarcodeContract,
} from '@corklight/core/scans';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { createCallable } from '../platform/callable';
import { computeHmac } from '../platform/computeHmac';
import { consumeQuota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';
import { MODEL_SECRETS } from '../services/modelServerChat';
import type { Services } from '../services/services';
import { findWinesByBarcode, recordBottleScan, saveMemberBarcode } from './bottleScans';
import { correctListEntry, scanWineList, setListMeal } from './listScans';
import { deleteListScan } from './listScanStore';
import { GUEST_LABEL_QUOTA, MEMBER_LABEL_QUOTA } from './scanQuotas';

export function createScanFunctions(services: Services) {
  return {
    recognizeLabel: createCallable(
      recognizeLabelContract,
      { access: 'public', runtime: RUNTIMES.ocr, secrets: ['HASH_SECRET'] },
      async ({ image }, { user, clientAddress }) => {
        const [index] = await Promise.all([
          getCatalogIndex(),
          user
            ? consumeQuota(MEMBER_LABEL_QUOTA, { userId: user.id })
            : consumeQuota(GUEST_LABEL_QUOTA, { key: computeHmac(clientAddress) }),
        ]);
        const { candidates, isConfident, reading } = await services.labelRecognition.recognizeLabel(
          Buffer.from(image, 'base64'),
          index.entries,
        );
        return { ...(await recordBottleScan(user, candidates)), isConfident, reading };
      },
    ),

    lookUpBarcode: createCallable(
      lookUpBarcodeContract,
      { access: 'public', runtime: RUNTIMES.catalog },
      async ({ barcode }, { user }) =>
        recordBottleScan(user, await findWinesByBarcode(user, barcode)),
    ),

    rememberBarcode: createCallable(
      rememberBarcodeContract,
      { access: 'member', runtime: RUNTIMES.catalog },
      async ({ barcode, wineId }, { user }) => {
        await saveMemberBarcode(user.id, barcode, wineId);
        return {};
      },
    ),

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
