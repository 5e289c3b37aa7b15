export type ScanMode = 'label' | 'barcode' | 'list';

export const SCAN_MODES: Record<ScanMode, { label: string; guidance: string }> = {
  label: { label: 'Label', guidance: 'Frame the front label' },
  barcode: { label: 'Barcode', guidance: 'Frame the barcode' },
  list: { label: 'Wine list', guidance: 'One photo per page, up to four' },
};
