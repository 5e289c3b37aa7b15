import { MAX_WINES_PER_REQUEST } from '@corklight/core/catalog';
import type { CountConflict } from '@corklight/core/cellar/applyBottleChange';
import { buildCountResolution } from '@corklight/core/cellar/changes';
import { AppError } from '@corklight/core/errors';
import { formatCount } from '@corklight/core/text';
import { appendVintage } from '@corklight/core/vintage';
import { formatWineTitle } from '@corklight/core/wine';
import type { ReactNode } from 'react';
import { useReplica } from '../../hooks/useCellar';
import { resubmitRefusal } from '../../stores/cellar/edits';
import { isPendingEntry, type OutboxEntry } from '../../stores/cellar/outboxStorage';
import { showErrorToast } from '../../stores/toast';
import { colors } from '../../theme/colors';
import { formatResetTime } from '../../utils/describeError';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Card, Row } from '../common/Layout';

interface SyncCardProps {
  tone: 'errorText' | 'warning';
  title: string;
  subject?: string | null;
  message: string | null;
  children?: ReactNode;
}

export function SyncCard({ tone, title, subject, message, children }: SyncCardProps) {
  return (
    <Card role="alert" gap="sm" style={{ borderColor: colors[tone] }}>
      <Row>
        <Icon name="alert-circle" color={tone} />
        <AppText variant="strong">{title}</AppText>
      </Row>
      {subject ? <AppText variant="label">{subject}</AppText> : null}
      <AppText variant="small" color="body">
        {message}
      </AppText>
      {children}
    </Card>
  );
}

/** Asks which of two counts is right. Either answer also saves the rest of the edit. */
export function CountConflictCard({
  entry,
  conflict,
}: {
  entry: OutboxEntry;
  conflict: CountConflict;
}) {
  const { bottle, seenQuantity, typedQuantity, storedQuantity } = conflict;
  const chooseQuantity = (quantity: number) =>
    resubmitRefusal(entry, buildCountResolution(conflict, quantity)).catch(showErrorToast);
  return (
    <SyncCard
      tone="warning"
      title="How many bottles are there?"
      subject={
        entry.wine &&
        joinDetails(appendVintage(formatWineTitle(entry.wine), bottle), bottle.location)
      }
      message={`You changed the count from ${seenQuantity} to ${typedQuantity}, but it became ${storedQuantity} on another device.`}
    >
      <Row isWrapping>
        <Button
          label={`Keep ${storedQuantity}`}
          variant="secondary"
          isFlexible
          onPress={() => chooseQuantity(storedQuantity)}
        />
        <Button
          label={`Make it ${typedQuantity}`}
          variant="secondary"
          isFlexible
          onPress={() => chooseQuantity(typedQuantity)}
        />
      </Row>
    </SyncCard>
  );
}

/** Explains the wait, and any missing wine names, while a large cellar reaches a new device. */
export function DownloadCard() {
  const wineCount = useReplica(state => state.remainingWineCount);
  if (wineCount < MAX_WINES_PER_REQUEST) {
    return null;
  }
  return (
    <Card role="status" gap="xs">
      <AppText variant="strong">Downloading your wines</AppText>
      <AppText variant="small">
        {formatCount(wineCount, 'wine')} to go. Names and drink dates update when that’s done.
      </AppText>
    </Card>
  );
}

/** Explains why edits stay pending although the device is online. */
export function RateLimitCard() {
  const error = useReplica(({ outbox, syncError }) => outbox.some(isPendingEntry) && syncError);
  if (!(error instanceof AppError) || error.code !== 'resource-exhausted') {
    return null;
  }
  const resumeTime = error.retryAt ? formatResetTime(error.retryAt) : 'later';
  return (
    <SyncCard
      tone="warning"
      title="Some changes are waiting"
      message={`${error.message} The rest are safe on this phone, and will be sent ${resumeTime}.`}
    />
  );
}
