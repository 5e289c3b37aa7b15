import { isUtf8 } from 'node:buffer';
import { AppError } from '@corklight/core/errors';
import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAVE_AS_CSV = 'Save the table as CSV and try again.';

/** Magic numbers, as Latin-1 text, of formats that are mistaken for CSV. */
const BINARY_FORMATS = [
  { signature: 'PK\x03\x04', description: 'an Excel workbook (.xlsx) or a ZIP archive' },
  { signature: '\xd0\xcf\x11\xe0', description: 'an Excel workbook (.xls)' },
  { signature: '%PDF-', description: 'a PDF' },
  { signature: '\x1f\x8b', description: 'a compressed (gzip) file' },
  { signature: '\x89PNG', description: 'a picture' },
  { signature: '\xff\xd8\xff', description: 'a picture' },
];

const TEXT_FORMATS = [
  { pattern: /^\s*<(!doctype|!--|html|head|body|table|meta|div)/i, description: 'a web page' },
  { pattern: /^\s*<\?xml/i, description: 'an XML document' },
  { pattern: /^\s*\{\\rtf/, description: 'a rich text document' },
  { pattern: /^\s*(\[\s*)?\{\s*"/, description: 'a JSON document' },
  { pattern: /\0/, description: 'binary or damaged data' },
];

function createFormatError(description: string): AppError {
  const message = `This file is ${description}, not a CSV table. ${SAVE_AS_CSV}`;
  return new AppError('invalid-argument', message);
}

/** chardet mistakes short Western files for other code pages, so only its Unicode guesses count. */
function detectEncoding(buffer: Buffer): string {
  if (isUtf8(buffer)) {
    return 'UTF-8';
  }
  const encoding = chardet.detect(buffer.subarray(0, 65_536));
  if (encoding && /^UTF-(16|32)/.test(encoding)) {
    return encoding;
  }
  // Decoding mostly valid UTF-8 as Windows-1252 would corrupt every accent without an error.
  const nonAsciiText = buffer.toString().replace(/[^\u0080-\uffff]+/g, '');
  if (2 * nonAsciiText.replaceAll('\ufffd', '').length > nonAsciiText.length) {
    throw new AppError(
      'invalid-argument',
      `This file is damaged: some of its characters can’t be read. ${SAVE_AS_CSV}`,
    );
  }
  return 'windows-1252';
}

/** Decodes a text file and drops its byte-order mark. Throws an AppError for any other format. */
export function decodeText(bytes: Uint8Array): string {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
  const prefix = buffer.toString('latin1', 0, 8);
  const binaryFormat = BINARY_FORMATS.find(({ signature }) => prefix.startsWith(signature));
  if (binaryFormat) {
    throw createFormatError(binaryFormat.description);
  }
  const text = iconv.decode(buffer, detectEncoding(buffer));
  const textFormat = TEXT_FORMATS.find(({ pattern }) => pattern.test(text));
  if (textFormat) {
    throw createFormatError(textFormat.description);
  }
  if (text.trim() === '') {
    throw new AppError('invalid-argument', 'This file is empty.');
  }
  return text;
}
