import { parseArgs } from 'node:util';
import once from 'lodash/once';
import { readCatalog } from '../../catalog/loadCatalog';
import { getErrorMessage, runCommand } from '../runCommand';
import type { CreateInspector } from './inspector';

const INSPECTOR_LOADERS = new Map<string, () => Promise<{ createInspector: CreateInspector }>>([
  ['label', () => import('./label')],
  ['list', () => import('./list')],
  ['search', () => import('./search')],
  ['barcode', () => import('./barcode')],
  ['taste', () => import('./taste')],
  ['export', () => import('./export')],
  ['advice', () => import('./advice')],
  ['guide', () => import('./guide')],
]);

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { catalog: { type: 'string', multiple: true, default: ['starter'] } },
  });
  const [kind = '', ...inputs] = positionals;
  const loadInspector = INSPECTOR_LOADERS.get(kind);
  if (!loadInspector || inputs.length === 0) {
    const kinds = [...INSPECTOR_LOADERS.keys()].join('|');
    throw new Error(`Usage: npm run -s inspect -- ${kinds} [--catalog PATH]... INPUT...`);
  }

  const { createInspector } = await loadInspector();
  const getCatalog = once(() => readCatalog(values.catalog));
  const inspectInput = await createInspector(
    async () => getCatalog().wines,
    () => getCatalog().rowNames,
  );
  for (const input of inputs) {
    const startTime = performance.now();
    const lines = await inspectInput(input).catch(error => [{ error: getErrorMessage(error) }]);
    const ms = Math.round((performance.now() - startTime) * 10) / 10;
    for (const line of lines) {
      console.log(JSON.stringify({ input, ms, ...line }));
    }
  }
});
