import { normalizeBarcode } from '@corklight/core/barcode';
import { hasErrorCode } from '@corklight/core/errors';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { describeScanFailure, listWaitingScanActions } from './scanFailure';

interface BarcodeSheetProps {
  onTypeBarcode(): void;
  onClose(): void;
}

export function BarcodeMissSheet({
  barcode,
  onScanLabel,
  onTypeBarcode,
  onClose,
}: BarcodeSheetProps & { barcode: string; onScanLabel(): void }) {
  const isValid = normalizeBarcode(barcode) !== null;
  return (
    <Sheet title="Not found — try the label" onClose={onClose}>
      <AppText>
        {isValid
          ? `We don’t know barcode ${barcode} yet. A photo of the front label usually works.`
          : `Check the number: ${barcode} isn’t a real barcode, so a digit may be wrong or missing.`}
      </AppText>
      {!isValid && <Button label="Fix the number" onPress={onTypeBarcode} />}
      <Button
        label="Scan the label"
        variant={isValid ? 'primary' : 'secondary'}
        onPress={onScanLabel}
      />
    </Sheet>
  );
}

export function BarcodeFailureSheet({
  error,
  onRetry,
  onDiscard,
  onTypeBarcode,
  onClose,
}: BarcodeSheetProps & { error: Error; onRetry(): void; onDiscard(): void }) {
  const { title, hint } = describeScanFailure(error, 'barcode');
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{hint}</AppText>
      {hasErrorCode(error, 'invalid-argument') ? (
        <Button label="Type the number" onPress={onTypeBarcode} />
      ) : (
        listWaitingScanActions(error, { onRetry, onKeep: onClose, onDiscard }).map(action => (
          <Button key={action.label} {...action} />
        ))
      )}
    </Sheet>
  );
}
