import { normalizeBarcode } from '@corklight/core/barcode';
import { MAX_LIST_PHOTOS } from '@corklight/core/list_scans/listScan';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useState } from 'react';
import { getDevice } from '../../device/deviceRegistry';
import type { SourcePhoto } from '../../device/types';
import { useRequireMember } from '../../hooks/useRequireMember';
import { useScanNavigation } from '../../hooks/useScanNavigation';
import type { ScanDestination } from '../../navigation/params/bottleScanParams';
import type { WaitingScan } from '../../stores/formats/keptPhotos';
import type { RecentScan } from '../../stores/formats/recentScans';
import { keepListPhoto, useKeptPhotoStore } from '../../stores/keptPhotos';
import { confirmScan } from '../../stores/scans/confirmScan';
import {
  keepBarcode,
  keepBarcodePhoto,
  keepLabelPhoto,
  readWaitingBarcode,
} from '../../stores/scans/waitingScans';
import { showErrorToast } from '../../stores/toast';
import type { ScanMode } from './scanModes';

/** The state and actions of the camera screen, from a capture to the screen that shows its result. */
export function useScanner(destination: ScanDestination) {
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const { openResult, openWine } = useScanNavigation(destination);
  const listPageCount = useKeptPhotoStore(state => state.list.length);
  const [mode, setMode] = useState<ScanMode>('label');
  const [missedBarcode, setMissedBarcode] = useState<string | null>(null);
  // A missed barcode belongs only to the next label photo, whose result takes the focus.
  useFocusEffect(useCallback(() => () => setMissedBarcode(null), []));

  function openBarcodeHit(scan: RecentScan): void {
    if (scan.candidates.length > 1) {
      openResult(scan.id);
      return;
    }
    const [wine] = scan.candidates;
    confirmScan(scan, wine);
    openWine(scan, wine.id);
  }

  const barcodeLookup = useMutation({
    mutationFn: readWaitingBarcode,
    onSuccess: ({ scan }) => {
      if (scan && navigation.isFocused()) {
        openBarcodeHit(scan);
      }
    },
  });

  function sendScan(scan: WaitingScan): void {
    if (scan.kind === 'label') {
      openResult(scan.id);
    } else {
      barcodeLookup.mutate(scan);
    }
  }

  async function addPhoto(source: SourcePhoto): Promise<void> {
    if (mode === 'list') {
      return keepListPhoto(source);
    }
    const photo = await getDevice().photos.compressPhoto(source);
    sendScan(
      await (mode === 'label' ? keepLabelPhoto(photo, missedBarcode) : keepBarcodePhoto(photo)),
    );
  }

  const photoIntake = useMutation({
    mutationFn: async (photos: Promise<SourcePhoto[]>) => {
      for (const photo of await photos) {
        await addPhoto(photo);
      }
    },
    onError: showErrorToast,
  });

  return {
    mode,
    barcodeLookup,
    isBusy: photoIntake.isPending || barcodeLookup.isPending,
    sendScan,
    scanBarcode: (barcode: string) => keepBarcode(barcode).then(sendScan, showErrorToast),
    addCapture: (photo: Promise<SourcePhoto>) => photoIntake.mutate(Promise.all([photo])),
    pickPhotos(): void {
      const maxCount = mode === 'list' ? Math.max(1, MAX_LIST_PHOTOS - listPageCount) : 1;
      photoIntake.mutate(getDevice().photos.pickPhotos(maxCount));
    },
    selectMode(newMode: ScanMode): void {
      if (newMode !== mode) {
        setMissedBarcode(null);
      }
      if (newMode === 'list') {
        requireMember('scan wine lists', () => setMode(newMode));
      } else {
        setMode(newMode);
      }
    },
    switchToLabel(barcode: string): void {
      barcodeLookup.reset();
      setMissedBarcode(normalizeBarcode(barcode) ? barcode : null);
      setMode('label');
    },
  };
}
