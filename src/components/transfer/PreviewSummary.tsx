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

const MAX_TILE_COUNT = 2;

interface CountTileProps {
  count: number;
  noun: string;
}

function CountTile({ count, noun }: CountTileProps) {
  return (
    <Card accessible role="group" aria-label={formatCount(count, noun)} gap="xs" isFlexible>
      <AppText variant="display">{count.toLocaleString('en-US')}</AppText>
      <AppText variant="small">{count === 1 ? noun : `${noun}s`}</AppText>
    </Card>
  );
}

function listTiles({ additions, entryChanges, skippedRows }: ImportPreview): CountTileProps[] {
  const tiles = [
    { count: additions.bottleCount, noun: 'new bottle' },
    { count: additions.tastingCount, noun: 'new tasting' },
    { count: entryChanges.length, noun: 'change' },
    { count: skippedRows.length, noun: 'skipped row' },
  ];
  return tiles.filter(tile => tile.count > 0).slice(0, MAX_TILE_COUNT);
}

function describeCounting(preview: ImportPreview): string {
  const header = getQuantityHeader(preview);
  return header ? `Bottles are counted from “${header}”.` : 'A wine without a count is one bottle.';
}

function describePossibleDuplicates(bottleCount: number): string {
  const bottles = formatCount(bottleCount, 'bottle');
  return `Your cellar keeps ${bottles} from an earlier import that this file doesn’t match. If this is a newer copy of that file, undo that import first, so nothing counts twice.`;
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
  const { additions, columns, recordCounts, possibleDuplicateCount } = preview;
  const otherAdditions = describeOtherAdditions(additions);
  const tiles = listTiles(preview);
  const isCountExplained =
    preview.source === 'spreadsheet' &&
    preview.bottleCount > 0 &&
    !columns.some(column => column.isCountCandidate);
  return (
    <Column gap="md">
      <IconHeading
        icon="document-text-outline"
        title={fileName}
        detail={SOURCE_LABELS[preview.source]}
      />
      {tiles.length > 0 && (
        <Row gap="md" style={styles.tiles}>
          {tiles.map(tile => (
            <CountTile key={tile.noun} {...tile} />
          ))}
        </Row>
      )}
      {isCountExplained && <IconNote icon="calculator-outline" text={describeCounting(preview)} />}
      {otherAdditions !== '' && (
        <IconNote icon="add-circle-outline" text={`This adds ${otherAdditions}.`} />
      )}
      {recordCounts.unchanged > 0 && (
        <IconNote
          icon="checkmark-circle-outline"
          text={`${describeEntries(recordCounts.unchanged)} you already have won’t be added twice.`}
        />
      )}
      {possibleDuplicateCount > 0 && (
        <IconNote
          icon="alert-circle-outline"
          text={describePossibleDuplicates(possibleDuplicateCount)}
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
