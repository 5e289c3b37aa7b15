import { readCsvFile } from '../readImportFile';

const readLines = (...lines) => readCsvFile(Buffer.from(`${lines.join('\n')}\n`));

test.each(['A2,empty,,', 'A2,,(vacant),'])('the slot "%s" holds no bottle', line => {
  const { rows } = readLines('Slot,Producer,Wine,Year', 'A1,Alder,Syrah,2019', line);
  expect(rows[1].bottle).toBeUndefined();
});

test.each([
  ['Qty Ordered', ['3', '2'], 3],
  ['Nombre', ['1 caisse de 6', '2 cartons (6)'], 6],
  ['Amount', ['1 case of 12', '6 bottles'], 12],
  ['Bottles,2026,2027,2028', ['6,1,2,3', '4,1,1,2'], 6],
])('under "%s", the first of %j is %i bottles', (header, [first, second], expected) => {
  const { rows } = readLines(
    `Wine,Vintage,${header}`,
    `Alder,2019,${first}`,
    `Birch,2020,${second}`,
  );
  expect(rows[0].bottle.quantity).toBe(expected);
});

test('the responses of a form are dated tastings', () => {
  const header = 'Timestamp,What wine did you drink?,Year,How would you rate it?';
  expect(readLines(header, '1/14/2025 19:22:10,Alder,2021,3').rows).toMatchObject([
    { wine: { name: 'Alder' }, tasting: { rating: 3, tastedOn: '2025-01-14' } },
  ]);
});

test.each([
  ['Status', 'Drunk,4', 'In cellar,', 'member'],
  ['Drunk?', 'TRUE,4', 'FALSE,', 'member'],
  ['Status', 'Drunk,4', 'In cellar,3', 'other'],
  ['Status', 'Drunk,94', 'In cellar,', 'other'],
])(
  'under %s, "%s" and "%s" give the default score author "%s"',
  (header, first, second, scoreAuthor) => {
    const { choices } = readLines(`Wine,${header},Rating`, `Alder,${first}`, `Birch,${second}`);
    expect(choices).toMatchObject({ fileKind: 'cellar', scoreAuthor });
  },
);
