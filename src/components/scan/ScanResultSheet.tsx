import { hasErrorCode, OFFLINE_MESSAGE } from '@corklight/core/errors';
import { formatVintage } from '@corklight/core/vintage';
import { useState } from 'react';
import type { BottleScanState, ScanInput, ScanResult } from '../../hooks/useBottleScan';
import type { StackParams } from '../../navigation/routes';
import { useMember } from '../../stores/account';
import { describeError } from '../../utils/describeError';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { ChoiceRow } from '../common/ChoiceRow';
import { Column } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { SkeletonRows } from '../common/Skeleton';
import { WineRow } from '../wine/WineRow';
import { describeScanResult } from './describeScanResult';

/** Receives the prefill of a private wine, when no candidate is right. */
export type UnknownWineHandler = (prefill: StackParams['PrivateWineForm']) => void;

interface ScanResultSheetProps {
  scan: BottleScanState;
  missedBarcode: string | null;
  onUseLabel(): void;
  onUnknownWine: UnknownWineHandler;
}

function ScanFailure({ scan, input }: { scan: BottleScanState; input: ScanInput }) {
  const canRetry = !hasErrorCode(scan.error, 'invalid-argument');
  return (
    <>
      <AppText>
        {hasErrorCode(scan.error, 'offline')
          ? 'Check your signal or Wi-Fi.'
          : describeError(scan.error)}
      </AppText>
      {canRetry && input.kind === 'label' && (
        <AppText>Your photo is kept on this phone, so you can retry later.</AppText>
      )}
      {canRetry ? (
        <Button label="Try again" onPress={() => scan.startScan(input)} />
      ) : (
        <Button label="Scan again" onPress={scan.closeScan} />
      )}
    </>
  );
}

function ScanCandidates({
  scan,
  result,
  missedBarcode,
  onUseLabel,
  onUnknownWine,
}: ScanResultSheetProps & { result: ScanResult }) {
  const member = useMember();
  const [shouldRemember, setShouldRemember] = useState(true);
  const hasCandidates = result.candidates.length > 0;
  const canRemember =
    member !== null && missedBarcode !== null && result.kind === 'label' && hasCandidates;
  const { hint, fallbackLabel } = describeScanResult(result);

  function rejectCandidates(): void {
    scan.closeScan();
    if (result.kind === 'barcode') {
      onUseLabel();
      return;
    }
    const { name, wineryName, abv, text } = result.reading;
    onUnknownWine({
      name,
      wineryName,
      vintage: formatVintage(result.reading),
      abv: abv ?? undefined,
      labelText: text,
    });
  }

  return (
    <>
      <AppText color="secondary">{hint}</AppText>
      <Column>
        {result.candidates.map(wine => (
          <WineRow
            key={wine.id}
            wine={wine}
            onPress={() =>
              scan.confirmWine(
                result,
                wine.id,
                canRemember && shouldRemember ? missedBarcode : null,
              )
            }
          />
        ))}
      </Column>
      {canRemember && (
        <ChoiceRow
          label="Remember the barcode I just scanned for this wine"
          role="checkbox"
          isChecked={shouldRemember}
          onPress={() => setShouldRemember(!shouldRemember)}
        />
      )}
      <Button
        label={fallbackLabel}
        variant={hasCandidates ? 'secondary' : 'primary'}
        onPress={rejectCandidates}
      />
      {!hasCandidates && <Button label="Scan again" variant="secondary" onPress={scan.closeScan} />}
    </>
  );
}

function getSheetTitle({ input, result, error }: BottleScanState): string {
  if (result) {
    return describeScanResult(result).title;
  }
  if (error) {
    return hasErrorCode(error, 'offline') ? OFFLINE_MESSAGE : 'That scan didn’t work';
  }
  return input?.kind === 'label' ? 'Reading the label…' : 'Looking up the barcode…';
}

/** Follows the open scan from its progress to its candidates or its failure. */
export function ScanResultSheet(props: ScanResultSheetProps) {
  const { input, result, error, closeScan } = props.scan;
  if (!input) {
    return null;
  }
  return (
    <Sheet title={getSheetTitle(props.scan)} onClose={closeScan}>
      {result && <ScanCandidates {...props} result={result} />}
      {error && <ScanFailure scan={props.scan} input={input} />}
      {!result && !error && <SkeletonRows rowCount={2} />}
    </Sheet>
  );
}
