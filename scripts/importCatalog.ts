import path from 'node:path';
import { parseArgs } from 'node:util';
import { formatCount } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import groupBy from 'lodash/groupBy';
import throttle from 'lodash/throttle';
import { readMergedRecords, type SkippedRow } from '../catalog/loadCatalog';
import type { PublishProgress } from './catalog/publishCatalog';
import type { Replacement } from './catalog/publishEntries';
import { runCommand } from './runCommand';
import { assertEmulatorRunning, selectProject } from './selectProject';

const USAGE = 'Usage: npm run catalog:import -- [--project ID] [--dry-run] [--verbose] PATH...';
const DEFAULT_LISTED_ROW_COUNT = 20;
const PROGRESS_INTERVAL_MS = 1000;

function printSkippedRows(skippedRows: SkippedRow[], maxListedCount: number): void {
  const rowsByReason = groupBy(skippedRows, row => `${path.basename(row.filePath)}: ${row.reason}`);
  for (const [reason, rows] of Object.entries(rowsByReason)) {
    const rowNumbers = rows.slice(0, maxListedCount).map(row => row.rowNumber);
    const suffix = rows.length > maxListedCount ? ', … (--verbose lists all)' : '';
    console.log(
      `${reason}. Skipped ${formatCount(rows.length, 'row')}: ${rowNumbers.join(', ')}${suffix}`,
    );
  }
}

function printDuplicates(duplicates: Replacement[]): void {
  for (const { entry, successor } of duplicates) {
    console.log(
      `Retired ${entry.id} (${formatWineTitle(entry)}), a duplicate of ${successor.id} (${formatWineTitle(successor)}).`,
    );
  }
  if (duplicates.length > 0) {
    console.log(
      'Retired wines keep their pages, reviews and members’ records. catalog:edit can merge or restore them.',
    );
  }
}

const printProgress = throttle(({ checkedCount, totalCount }: PublishProgress) => {
  console.log(
    `Published ${checkedCount.toLocaleString('en-US')} of ${formatCount(totalCount, 'wine')}`,
  );
}, PROGRESS_INTERVAL_MS);

runCommand(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      project: { type: 'string' },
      'dry-run': { type: 'boolean' },
      verbose: { type: 'boolean' },
    },
  });
  if (positionals.length === 0) {
    throw new Error(USAGE);
  }
  const target = selectProject(values.project);

  // Every file is read before the first write, so a bad file changes nothing.
  const { records, skippedRows } = readMergedRecords(positionals);
  printSkippedRows(skippedRows, values.verbose ? Infinity : DEFAULT_LISTED_ROW_COUNT);
  const wineryCount = formatCount(
    new Set(records.map(record => record.wineryId)).size,
    'winery',
    'wineries',
  );
  const skippedCount = formatCount(skippedRows.length, 'row');
  console.log(
    `Read ${formatCount(records.length, 'wine')} from ${wineryCount}; skipped ${skippedCount}.`,
  );
  if (values['dry-run']) {
    return;
  }

  await assertEmulatorRunning();
  console.log(`Importing into ${target}…`);
  const { publishCatalog } = await import('./catalog/publishCatalog');
  const { addedCount, updatedCount, unchangedCount, retiredDuplicates } = await publishCatalog(
    { records },
    printProgress,
  );
  printProgress.flush();
  printDuplicates(retiredDuplicates);
  console.log(`Wines: ${addedCount} added, ${updatedCount} updated, ${unchangedCount} unchanged.`);
});
