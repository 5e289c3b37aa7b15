import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import type { ScanDestination } from '../../navigation/params/bottleScanParams';
import { discardPhotos, useKeptPhotoStore } from '../../stores/keptPhotos';
import type { HeaderProps } from '../common/Header';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { BarcodeFailureSheet, BarcodeMissSheet } from './BarcodeSheets';
import { CameraChips } from './CameraChips';
import { CameraStage } from './CameraStage';
import { ModeSwitch } from './ModeSwitch';
import type { ScanMode } from './scanModes';
import { useScanner } from './useScanner';

const MODES_BY_DESTINATION: Record<ScanDestination, ScanMode[]> = {
  Wine: ['label', 'barcode', 'list'],
  WineMatch: ['label', 'barcode'],
};

interface ScannerProps extends Pick<HeaderProps, 'title' | 'kind' | 'action'> {
  destination: ScanDestination;
}

/** A whole camera screen, with its barcode sheets. */
export function Scanner({ destination, ...header }: ScannerProps) {
  const scanner = useScanner(destination);
  const { mode, barcodeLookup } = scanner;
  // A sheet covers the whole app, so the outcome of a slow look-up waits for this screen.
  const isFocused = useIsFocused();
  const waitingScans = useKeptPhotoStore(state => state.bottles);
  /** The initial text of the open entry sheet. */
  const [barcodeDraft, setBarcodeDraft] = useState<string | null>(null);
  const unknownBarcode = barcodeLookup.data?.scan === null ? barcodeLookup.data.barcode : null;
  const isSheetOpen = barcodeDraft !== null || unknownBarcode !== null || barcodeLookup.isError;

  function openEntrySheet(): void {
    barcodeLookup.reset();
    setBarcodeDraft(unknownBarcode ?? '');
  }

  function submitBarcode(barcode: string): void {
    setBarcodeDraft(null);
    void scanner.scanBarcode(barcode);
  }

  function discardScan(scanId: string): void {
    barcodeLookup.reset();
    void discardPhotos([scanId]);
  }

  return (
    <>
      <CameraStage
        header={header}
        mode={mode}
        isBusy={scanner.isBusy || isSheetOpen}
        progressText={barcodeLookup.isPending ? 'Looking up the barcode…' : undefined}
        chips={
          <CameraChips
            isListMode={mode === 'list'}
            hasShortcuts={destination === 'Wine'}
            waitingScans={scanner.isBusy ? [] : waitingScans}
            onRetry={scanner.sendScan}
          />
        }
        modeSwitch={
          <ModeSwitch
            modes={MODES_BY_DESTINATION[destination]}
            value={mode}
            onChange={scanner.selectMode}
          />
        }
        onCapture={scanner.addCapture}
        onPickPhotos={scanner.pickPhotos}
        onBarcode={scanner.scanBarcode}
        onTypeBarcode={openEntrySheet}
      />
      {barcodeDraft !== null && (
        <BarcodeEntrySheet
          initialBarcode={barcodeDraft}
          onSubmit={submitBarcode}
          onClose={() => setBarcodeDraft(null)}
        />
      )}
      {isFocused && unknownBarcode !== null && (
        <BarcodeMissSheet
          barcode={unknownBarcode}
          onScanLabel={() => scanner.switchToLabel(unknownBarcode)}
          onTypeBarcode={openEntrySheet}
          onClose={barcodeLookup.reset}
        />
      )}
      {isFocused && barcodeLookup.isError && (
        <BarcodeFailureSheet
          error={barcodeLookup.error}
          onRetry={() => scanner.sendScan(barcodeLookup.variables)}
          onDiscard={() => discardScan(barcodeLookup.variables.id)}
          onTypeBarcode={openEntrySheet}
          onClose={barcodeLookup.reset}
        />
      )}
    </>
  );
}
