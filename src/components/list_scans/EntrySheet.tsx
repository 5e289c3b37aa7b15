import type { AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { writeEntryReason } from '@corklight/core/list_scans/describeEntry';
import { calculateMatchScore } from '@corklight/core/taste';
import { usePalate } from '../../hooks/usePalate';
import { OwnRecordSummary } from '../advice/OwnRecordSummary';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { StyleWarning } from '../styles/StyleWarning';
import { FitBanner } from '../taste/FitBanner';
import { EntryActions, type EntryActionsProps } from './EntryActions';
import { DishBadges } from './EntryParts';
import { UNKNOWN_STYLE_HINT } from './entryText';
import { ServerCard } from './ServerCard';

function EntryVerdict({ entry, advice }: AssessedEntry) {
  const palate = usePalate();
  if (!advice) {
    return <AppText>{UNKNOWN_STYLE_HINT}</AppText>;
  }
  const { wine, style, verdict, dishFits } = advice;
  const reason = writeEntryReason(entry, advice);
  return (
    <>
      <OwnRecordSummary wineId={wine.id} />
      {verdict ? (
        <FitBanner
          verdict={{ ...verdict, reason }}
          wine={wine}
          score={entry.wine && palate && calculateMatchScore(palate, wine)}
        />
      ) : (
        <AppText>{reason}</AppText>
      )}
      {dishFits.length > 0 && (
        <Row isWrapping gap="xs">
          <DishBadges dishFits={dishFits} />
        </Row>
      )}
      <StyleWarning wineStyle={style} />
    </>
  );
}

export function EntrySheet(props: EntryActionsProps) {
  const { listScan, assessedEntry, onClose } = props;
  const { rawText, description } = assessedEntry.entry;
  return (
    <Sheet title="Show your server" onClose={onClose}>
      <ServerCard assessedEntry={assessedEntry} currency={listScan.currency} />
      <EntryVerdict {...assessedEntry} />
      <AppText variant="small">
        On the list: {rawText}
        {description ? `\n“${description}”` : null}
      </AppText>
      <EntryActions {...props} />
    </Sheet>
  );
}
