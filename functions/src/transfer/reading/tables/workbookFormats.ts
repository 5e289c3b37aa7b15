const ZIP_SIGNATURE = Buffer.from('504b0304', 'hex');
/** The container of .xls files, and of encrypted .xlsx files. */
const COMPOUND_FILE_SIGNATURE = Buffer.from('d0cf11e0a1b11ae1', 'hex');

/** Both containers store the names of their parts uncompressed. The first match counts. */
const UNREADABLE_FORMATS = [
  {
    marker: Buffer.from('EncryptedPackage', 'utf16le'),
    message: 'This workbook is protected by a password. Save a copy without one and try again.',
  },
  {
    marker: COMPOUND_FILE_SIGNATURE,
    message: 'This workbook is in Excel’s old format (.xls). Save it as .xlsx or CSV.',
  },
  {
    marker: 'xl/workbook.bin',
    message: 'This workbook is in Excel’s binary format (.xlsb). Save it as .xlsx or CSV.',
  },
  {
    marker: 'META-INF/manifest.xml',
    message: 'This file is an OpenDocument spreadsheet (.ods). Save it as .xlsx or CSV.',
  },
  {
    marker: 'Index/Document.iwa',
    message: 'This file is a Numbers spreadsheet. In Numbers, export it to Excel or CSV.',
  },
  {
    marker: 'word/document.xml',
    message: 'This file is a Word document. Copy its table into a spreadsheet and try again.',
  },
  {
    marker: 'workbook.xml',
    message:
      'This is a damaged workbook, or one that we can’t read. Open it in your spreadsheet app, and save it again as .xlsx or CSV.',
  },
];

export function hasWorkbookSignature(bytes: Buffer): boolean {
  return [ZIP_SIGNATURE, COMPOUND_FILE_SIGNATURE].some(signature =>
    signature.equals(bytes.subarray(0, signature.length)),
  );
}

/** Tells the member why `bytes` are not a readable .xlsx file, and what to do. */
export function describeUnreadableWorkbook(bytes: Buffer): string {
  return (
    UNREADABLE_FORMATS.find(({ marker }) => bytes.includes(marker))?.message ??
    'This file is a ZIP archive or a damaged workbook. Unzip it, or save the table as .xlsx or CSV.'
  );
}
