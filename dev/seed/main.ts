import { parseArgs } from 'node:util';
import { loadCatalog } from '../../catalog/loadCatalog';
import { publishCatalog } from '../../scripts/catalog/publishCatalog';
import { runCommand } from '../../scripts/runCommand';
import { selectCatalogSubset } from './catalogSubset';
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
      'catalog-subset': { type: 'boolean' },
      'no-samples': { type: 'boolean' },
    },
  });
  const { wines: allWines, skippedRows } = await loadCatalog(['starter', ...values.catalog]);
  const wines = values['catalog-subset'] ? selectCatalogSubset(allWines) : allWines;
  await publishCatalog({ wines: values['no-samples'] ? wines : addSampleBarcodes(wines) });
  console.log(`Catalog: ${wines.length} wines, ${skippedRows.length} rows skipped.`);
  if (!values['no-samples']) {
    await seedSamples(wines);
  }
});
