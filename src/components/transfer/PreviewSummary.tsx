import { formatCount } from '@corklight/core/text';
import type { ImportPreview, ImportSource, PreviewColumn } from '@corklight/core/transfer/imports';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { IconNote } from '../common/IconNote';
import { Card, Column, Row } from '../common/Layout';
import { MenuGroup, MenuRow } from '../common/MenuRow';
import { describeEntries, describeOtherAdditions } from './describeCounts';
import { IconHeading } from './IconHeading';
import { PreviewNotices } from './PreviewNotices';
import { getQuantityHeader, PreviewQuestions, type AnswerProps } from './PreviewQuestions';

const SOURCE_LABELS: Record<ImportSource, string> = {
  cellartracker: 'From CellarTracker',
  vivino: 'From Vivino',
  corklight: 'From Corklight',
  backup: 'Your Corklight backup',
  spreadsheet: 'Your spreadsheet',
};

function CountTile({ count, noun }: { count: number; noun: string }) {
  return (
    <Card accessible role="group" aria-label={formatCount(count, noun)} gap="xs" isFlexible>
      <AppText variant="display" color={count > 0 ? 'heading' : 'hint'}>
        {count.toLocaleString('en-US')}
      </AppText>
      <AppText variant="small">{count === 1 ? noun : `${noun}s`}</AppText>
    </Card>
  );
}

function describeCounting(preview: ImportPreview): string {
  const header = getQuantityHeader(preview);
  return header
    ? `Bottles are counted from “${header}”.`
    : 'We found no column of counts, so each wine is one bottle unless its name says more.';
}

function describeColumns(columns: PreviewColumn[]): string {
  const filledColumns = columns.filter(column => column.samples.length > 0);
  const usedColumns = filledColumns.filter(column => column.meaning !== 'ignored');
  const inferredCount = usedColumns.filter(column => column.isInferred).length;
  return joinDetails(
    `${usedColumns.length} of ${filledColumns.length} used`,
    inferredCount > 0 && `${inferredCount} guessed`,
  );
}

interface PreviewSummaryProps extends AnswerProps {
  fileName: string;
  onOpenColumns(): void;
}

export function PreviewSummary({ fileName, onOpenColumns, ...answerProps }: PreviewSummaryProps) {
  const { preview } = answerProps;
  const { additions, columns, recordCounts } = preview;
  const otherAdditions = describeOtherAdditions(additions);
  return (
    <Column gap="md">
      <IconHeading
        icon="document-text-outline"
        title={fileName}
        detail={SOURCE_LABELS[preview.source]}
      />
      <Row gap="md" style={styles.tiles}>
        <CountTile count={additions.bottleCount} noun="new bottle" />
        <CountTile count={additions.tastingCount} noun="new tasting" />
      </Row>
      {preview.source === 'spreadsheet' && preview.bottleCount > 0 && (
        <IconNote icon="calculator-outline" text={describeCounting(preview)} />
      )}
      {otherAdditions !== '' && (
        <IconNote icon="add-circle-outline" text={`Also adds ${otherAdditions}.`} />
      )}
      {recordCounts.unchanged > 0 && (
        <IconNote
          icon="checkmark-circle-outline"
          text={`${describeEntries(recordCounts.unchanged)} you already have won’t be added twice.`}
        />
      )}
      <PreviewQuestions {...answerProps} />
      {columns.length > 0 && (
        <MenuGroup>
          <MenuRow
            icon="grid-outline"
            label="Check your columns"
            detail={describeColumns(columns)}
            onPress={onOpenColumns}
          />
        </MenuGroup>
      )}
      <PreviewNotices preview={preview} />
    </Column>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
});
