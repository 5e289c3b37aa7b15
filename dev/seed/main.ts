import { parseArgs } from 'node:util';
import { loadCatalog } from '../../catalog/loadCatalog';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { runCommand } from '../../scripts/runCommand';
import { addSampleBarcodes } from './sampleBarcodes';
import { seedSamples } from './seedSamples';

runCommand(async () => {
  if (!process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error(
      'FIRESTORE_EMULATOR_HOST is not set. The seed runs only against the emulators.',
    );
  }
  const { values } = parseArgs({
    options: {
      catalog: { type: 'string', multiple: true, default: [] },
      'no-samples': { type: 'boolean' },
    },
  });
  const { wines, skippedRows } = await loadCatalog(['starter', ...values.catalog]);
  await publishCatalog({ wines: values['no-samples'] ? wines : addSampleBarcodes(wines) });
  console.log(`Catalog: ${wines.length} wines, ${skippedRows.length} rows skipped.`);
  if (!values['no-samples']) {
    await seedSamples(wines);
  }
});
