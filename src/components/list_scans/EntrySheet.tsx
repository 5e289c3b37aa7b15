import type { AssessedEntry } from '@corklight/core/list_scans/assessEntries';
import { writeEntryReason } from '@corklight/core/list_scans/describeEntry';
import { usePalate } from '../../hooks/usePalate';
import { OwnRecordSummary } from '../advice/OwnRecordSummary';
import { AppText } from '../common/AppText';
import { Row } from '../common/Layout';
import { Sheet } from '../common/Sheet';
import { StyleWarning } from '../styles/StyleWarning';
import { FitBanner } from '../taste/FitBanner';
import { TasteTracks } from '../taste/TasteTracks';
import { EntryActions, type EntryActionsProps } from './EntryActions';
import { DishBadges } from './EntryParts';
import { UNKNOWN_STYLE_HINT } from './entryText';
import { ServerCard } from './ServerCard';

function EntryVerdict({ entry, score, advice }: AssessedEntry) {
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
        <FitBanner grade={verdict.grade} title={verdict.title} reason={reason} score={score}>
          {palate && <TasteTracks wine={wine} reference={palate} />}
        </FitBanner>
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
