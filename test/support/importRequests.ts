import type { ImportRequest } from '@corklight/core/transfer/imports';

export function buildImportRequest(text: string): ImportRequest {
  return {
    fileName: 'wines.csv',
    content: Buffer.from(text).toString('base64'),
    today: '2026-03-01',
  };
}
