import type { ImportRecord } from '@corklight/core/transfer/imports';
import { useImportHistory } from '../../hooks/useImport';
import { formatDay } from '../../utils/calendarDates';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Layout';
import { Section } from '../common/Section';
import { describeCounts, describeEntries } from './describeCounts';
import { IconHeading } from './IconHeading';

interface ImportHistoryProps {
  userId: string;
  onUndo(importId: string): void;
}

function describeImport(record: ImportRecord): string {
  const addedText = describeCounts(record);
  return joinDetails(
    addedText && `${addedText} added`,
    record.changedCount > 0 && `${describeEntries(record.changedCount)} changed`,
    formatDay(record.createdAt),
  );
}

export function ImportHistory({ userId, onUndo }: ImportHistoryProps) {
  const { data: imports = [] } = useImportHistory(userId);
  if (imports.length === 0) {
    return null;
  }
  return (
    <Section
      title="Your imports"
      subtitle={imports.length > 1 ? 'You can undo them, newest first.' : undefined}
    >
      {imports.map((record, index) => (
        <Card key={record.id}>
          <IconHeading
            icon="document-text-outline"
            title={record.fileName}
            detail={describeImport(record)}
          />
          {record.status !== 'done' && (
            <AppText variant="small" color="warning">
              {record.status === 'undoing'
                ? 'Partly undone. Undo it again to finish.'
                : 'Not finished. Choose the same file to continue.'}
            </AppText>
          )}
          {index === 0 && (
            <Button
              label="Undo this import"
              variant="secondary"
              icon="arrow-undo-outline"
              onPress={() => onUndo(record.id)}
            />
          )}
        </Card>
      ))}
    </Section>
  );
}
