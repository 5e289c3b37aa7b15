import type { WineSummary } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import type { CompressedPhoto } from '../../../device/types';
import type { RecentScan } from '../../../stores/formats/recentScans';

/** What the candidates and the estimate of one scan share. */
export interface ResultProps {
  scan: RecentScan;
  photo: CompressedPhoto | null;
  isForMatch: boolean;
  /** The checkbox that links a missed barcode. */
  barcodeChoice: ReactNode;
  /** The pills that search the catalog and crop the photo. */
  correctionPills: ReactNode;
  confirmWine(wine: WineSummary): void;
  /** Confirms `wine` and opens it. */
  acceptWine(wine: WineSummary): void;
}
