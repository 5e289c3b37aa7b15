import once from 'lodash/once';
import type { Connect, Plugin } from 'vite';
import { renderBarcode } from '../../test/support/renderBarcode';
import { renderLabel } from '../../test/support/renderLabel';
import { renderRestaurantList } from '../../test/support/restaurantList';
import type { ScanSampleUrl } from './scanSamples';

/** The first code that addSampleBarcodes assigns. */
const SAMPLE_BARCODE = '2000000000015';

const IMAGES: Record<ScanSampleUrl, { contentType: string; renderSample(): Promise<Buffer> }> = {
  '/samples/label': {
    contentType: 'image/jpeg',
    renderSample: once(() => renderLabel(['MEIOMI', 'Pinot Noir', 'California', '2021'])),
  },
  '/samples/barcode': {
    contentType: 'image/png',
    renderSample: once(() => renderBarcode(SAMPLE_BARCODE)),
  },
  '/samples/wine-list': { contentType: 'image/jpeg', renderSample: once(renderRestaurantList) },
};

function addSampleRoutes({ middlewares }: { middlewares: Connect.Server }): void {
  for (const [url, { contentType, renderSample }] of Object.entries(IMAGES)) {
    middlewares.use(url, (_request, response, next) => {
      renderSample().then(
        image => response.setHeader('Content-Type', contentType).end(image),
        next,
      );
    });
  }
}

/** Serves the sample pictures, each rendered on its first request. */
export const scanSamplePlugin: Plugin = {
  name: 'scan-samples',
  configureServer: addSampleRoutes,
  configurePreviewServer: addSampleRoutes,
};
