import { parseArgs } from 'node:util';
import { runCommand } from './runCommand';
import { assertEmulatorRunning, selectProject } from './selectProject';

const USAGE = `Usage: npm run catalog:edit -- [--project ID] merge --into WINE DUPLICATE...
       npm run catalog:edit -- [--project ID] retire|restore WINE...
A wine is an id, or a winery and a name in quotes.`;
const OUTCOMES = new Map([
  ['merge', 'Merged'],
  ['retire', 'Retired'],
  ['restore', 'Restored'],
]);

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { project: { type: 'string' }, into: { type: 'string' } },
  });
  const [action, ...wineNames] = positionals;
  if (
    !OUTCOMES.has(action) ||
    wineNames.length === 0 ||
    (action === 'merge') !== Boolean(values.into)
  ) {
    throw new Error(USAGE);
  }
  console.log(`Editing ${selectProject(values.project)}…`);
  await assertEmulatorRunning();

  const { findPublishedWines, formatEntry, mergeWines, restoreWines, retireWines } =
    await import('./catalog/withdrawWines');
  const wines = await findPublishedWines(values.into ? [...wineNames, values.into] : wineNames);
  const target = values.into ? wines.pop() : undefined;
  const wineIds = wines.map(wine => wine.id);
  if (target) {
    await mergeWines(wineIds, target.id);
  } else {
    await (action === 'retire' ? retireWines(wineIds) : restoreWines(wineIds));
  }
  for (const wine of wines) {
    console.log(
      `${OUTCOMES.get(action)} ${formatEntry(wine)}${target ? ` into ${formatEntry(target)}` : ''}.`,
    );
  }
});
