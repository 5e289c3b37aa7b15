export type ScanMode = 'label' | 'barcode' | 'list';

export const SCAN_MODES: Record<ScanMode, { label: string; guidance: string }> = {
  label: { label: 'Label', guidance: 'Fill the frame with the front label' },
  barcode: { label: 'Barcode', guidance: 'Hold the barcode inside the frame' },
  list: { label: 'Wine list', guidance: 'One page a photo, up to four' },
};
