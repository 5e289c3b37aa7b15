import {
  lookUpBarcodeContract,
  recognizeBarcodeContract,
  recognizeLabelContract,
  rememberBarcodeContract,
} from '@corklight/core/bottle_scans/bottleScan';
import { NON_WINE_MESSAGES } from '@corklight/core/bottle_scans/nonWineProducts';
import { AppError } from '@corklight/core/errors';
import { getMatchableWines } from '../catalog/getMatchableWines';
import { readWineSummaries } from '../catalog/readWineSummaries';
import { createCallable } from '../platform/callable';
import { consumeQuota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';
import type { Services } from '../services/services';
import { recordBottleScan } from './bottleScans';
import { findWinesByBarcode, saveMemberBarcode } from './memberBarcodes';
import { BARCODE_LINK_QUOTA, consumeBarcodeLookup, consumePhotoScan } from './quotas';

export function createBottleScanFunctions(services: Services) {
  return {
    recognizeLabel: createCallable(
      recognizeLabelContract,
      { access: 'public', runtime: RUNTIMES.ocr, secrets: ['HASH_SECRET'] },
      async ({ image }, caller) => {
        await consumePhotoScan(caller);
        const { candidates, isConfident, reading, nonWineProduct } =
          await services.labelRecognition.recognizeLabel(
            Buffer.from(image, 'base64'),
            getMatchableWines(),
          );
        if (nonWineProduct && candidates.length === 0) {
          throw new AppError('invalid-argument', NON_WINE_MESSAGES[nonWineProduct]);
        }
        const wines = await readWineSummaries(candidates.map(wine => wine.id));
        const scan = await recordBottleScan(caller.user, wines, reading);
        // An import can delete a wine's document before this instance reloads the catalog.
        return {
          ...scan,
          isConfident: isConfident && wines.at(0)?.id === candidates[0].id,
          reading,
        };
      },
    ),

    recognizeBarcode: createCallable(
      recognizeBarcodeContract,
      { access: 'public', runtime: RUNTIMES.ocr, secrets: ['HASH_SECRET'] },
      async ({ image }, caller) => {
        await consumePhotoScan(caller);
        // Imported on first use, so that the other functions load neither sharp nor ZXing.
        const { decodeBarcode } = await import('./decodeBarcode');
        return { barcode: await decodeBarcode(Buffer.from(image, 'base64')) };
      },
    ),

    lookUpBarcode: createCallable(
      lookUpBarcodeContract,
      { access: 'public', runtime: RUNTIMES.catalog, secrets: ['HASH_SECRET'] },
      async ({ barcode }, caller) => {
        await consumeBarcodeLookup(caller);
        return recordBottleScan(caller.user, await findWinesByBarcode(caller.user, barcode));
      },
    ),

    rememberBarcode: createCallable(
      rememberBarcodeContract,
      { access: 'member', runtime: RUNTIMES.catalog },
      async ({ barcode, wineId }, { user }) => {
        await consumeQuota(BARCODE_LINK_QUOTA, { userId: user.id });
        await saveMemberBarcode(user.id, barcode, wineId);
        return {};
      },
    ),
  };
}
