import {
  lookUpBarcodeContract,
  recognizeLabelContract,
  rememberBarcodeContract,
} from '@corklight/core/bottle_scans/bottleScan';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { createCallable } from '../platform/callable';
import { computeHmac } from '../platform/computeHmac';
import { consumeQuota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';
import type { Services } from '../services/services';
import { findWinesByBarcode, recordBottleScan, saveMemberBarcode } from './bottleScans';
import { GUEST_LABEL_QUOTA, MEMBER_LABEL_QUOTA } from './quotas';

export function createBottleScanFunctions(services: Services) {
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
  };
}
