import { normalizeBarcode } from '@corklight/core/barcode';
import { MAX_LIST_PHOTOS } from '@corklight/core/list_scans/listScan';
import { useFocusEffect } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { getDevice } from '../../device/deviceRegistry';
import type { SourcePhoto } from '../../device/types';
import { useBottleScan, type ScannedWine } from '../../hooks/useBottleScan';
import { useRequireMember } from '../../hooks/useRequireMember';
import { keepPhoto, useKeptPhotoStore } from '../../stores/keptPhotos';
import { showErrorToast } from '../../stores/toast';
import { Row } from '../common/Layout';
import { Pill } from '../common/Pill';
import { BarcodeEntrySheet } from './BarcodeEntrySheet';
import { CameraStage } from './CameraStage';
import { KeptLabelCard } from './KeptLabelCard';
import { ListPhotoTray } from './ListPhotoTray';
import { SCAN_MODES, type ScanMode } from './scanModes';
import { ScanResultSheet, type UnknownWineHandler } from './ScanResultSheet';

interface ScannerProps {
  modes: readonly ScanMode[];
  onConfirmed(wine: ScannedWine): void;
  onUnknownWine: UnknownWineHandler;
}

export function Scanner({ modes, onConfirmed, onUnknownWine }: ScannerProps) {
  const requireMember = useRequireMember();
  const [mode, setMode] = useState<ScanMode>('label');
  const [isTypingBarcode, setIsTypingBarcode] = useState(false);
  const [missedBarcode, setMissedBarcode] = useState<string | null>(null);
  const scan = useBottleScan({
    onConfirmed,
    onBarcodeMiss: barcode => setMissedBarcode(normalizeBarcode(barcode)),
  });
  // A missed barcode belongs to the bottle in hand, not to one scanned on a later visit.
  useFocusEffect(useCallback(() => () => setMissedBarcode(null), []));

  const addPhotos = useMutation({
    mutationFn: async (photos: Promise<SourcePhoto[]>) => {
      for (const photo of await photos) {
        if (mode === 'list') {
          await keepPhoto('list', photo);
        } else {
          setMode('label');
          scan.startScan({ kind: 'label', photoId: await keepPhoto('label', photo) });
        }
      }
    },
    onError: showErrorToast,
  });

  function pickPhotos(): void {
    const freeSlotCount = MAX_LIST_PHOTOS - useKeptPhotoStore.getState().list.length;
    addPhotos.mutate(
      getDevice().photos.pickPhotos(mode === 'list' ? Math.max(1, freeSlotCount) : 1),
    );
  }

  function selectMode(newMode: ScanMode): void {
    if (newMode === 'list') {
      requireMember('scan wine lists', () => setMode(newMode));
    } else {
      setMode(newMode);
    }
  }

  function scanBarcode(barcode: string): void {
    setIsTypingBarcode(false);
    scan.startScan({ kind: 'barcode', barcode });
  }

  return (
    <>
      <CameraStage
        mode={mode}
        isBusy={addPhotos.isPending || isTypingBarcode || scan.input !== undefined}
        onCapture={photo => addPhotos.mutate(Promise.all([photo]))}
        onPickPhotos={pickPhotos}
        onBarcode={scanBarcode}
        onTypeBarcode={() => setIsTypingBarcode(true)}
      >
        {mode === 'label' && !scan.input && (
          <KeptLabelCard onRetry={photoId => scan.startScan({ kind: 'label', photoId })} />
        )}
        {modes.includes('list') && <ListPhotoTray />}
        <Row role="radiogroup" aria-label="Scan mode" isWrapping style={styles.modes}>
          {modes.map(option => (
            <Pill
              key={option}
              label={SCAN_MODES[option].label}
              role="radio"
              isSelected={option === mode}
              onPress={() => selectMode(option)}
            />
          ))}
        </Row>
      </CameraStage>
      {isTypingBarcode && (
        <BarcodeEntrySheet onSubmit={scanBarcode} onClose={() => setIsTypingBarcode(false)} />
      )}
      <ScanResultSheet
        scan={scan}
        missedBarcode={missedBarcode}
        onUseLabel={() => setMode('label')}
        onUnknownWine={onUnknownWine}
      />
    </>
  );
}

const styles = StyleSheet.create({
  modes: { justifyContent: 'center', rowGap: 0 },
});
