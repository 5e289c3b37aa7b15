import { joinCsvPages } from '@corklight/core/transfer/exports';
import fc from 'fast-check';
import Papa from 'papaparse';
import { buildWine } from '../../../test/support/catalog';
import { buildBottle } from '../../../test/support/cellarRecords';
import { CELLAR_COLUMNS, formatCsvRows } from './csvColumns';
import { readCsvFile } from './reading/readImportFile';

function exportNote(note: string) {
  const row = {
    ...buildBottle({ note }),
    wine: buildWine(),
    collectionName: 'Gifts',
    origin: { id: 'bottle', version: 1 },
  };
  return joinCsvPages([{ ...formatCsvRows(CELLAR_COLUMNS, [row]), nextCursor: null }]);
}

test.each(['=1+1', '+33 1 23', '- ripe\n- soft', '@home'])(
  '%j stays text in a spreadsheet',
  note => {
    expect(Papa.parse(exportNote(note), { header: true }).data[0]).toMatchObject({
      Note: `'${note}`,
    });
  },
);

test('any note comes back unchanged', () => {
  const unit = fc.constantFrom(...`=+-@'",;|\t\n a?é🍷`);
  fc.assert(
    fc.property(
      fc.string({ unit }).map(text => text.trim()),
      note => {
        expect(readCsvFile(Buffer.from(exportNote(note))).rows[0].bottle?.note).toBe(note);
      },
    ),
    { seed: 8, numRuns: 300 },
  );
});
