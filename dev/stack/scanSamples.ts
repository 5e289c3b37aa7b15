/** The pictures that the dev page can put in front of the phone's camera. */
export const SCAN_SAMPLES = [
  { url: '/samples/label', title: 'Label', instruction: 'Tap the shutter.' },
  { url: '/samples/barcode', title: 'Barcode', instruction: 'Tap Barcode.' },
  {
    url: '/samples/wine-list',
    title: 'Wine list',
    instruction: 'Tap Wine list, then the shutter. It needs an account.',
  },
] as const;

export type ScanSampleUrl = (typeof SCAN_SAMPLES)[number]['url'];
