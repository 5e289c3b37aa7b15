import { formatCount } from '@corklight/core/text';
import type { FileKind, ImportPreview, ImportSource } from '@corklight/core/transfer/imports';
import { StyleSheet } from 'react-native';
import { joinDetails } from '../../utils/joinDetails';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { Card, Column, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { IconHeading } from './IconHeading';

const MAX_LISTED_ROW_COUNT = 5;

const SOURCE_LABELS: Record<ImportSource, string> = {
  cellartracker: 'From CellarTracker',
  vivino: 'From Vivino',
  corklight: 'From Corklight',
  spreadsheet: 'Your spreadsheet',
};

const FILE_KIND_OPTIONS: { value: FileKind; label: string }[] = [
  { value: 'cellar', label: 'I own them' },
  { value: 'journal', label: 'I only tasted them' },
];

function describeRows(rows: number[]): string {
  const listedRows = rows.slice(0, MAX_LISTED_ROW_COUNT).join(', ');
  const unlistedCount = rows.length - MAX_LISTED_ROW_COUNT;
  const suffix = unlistedCount > 0 ? ` and ${unlistedCount.toLocaleString('en-US')} more` : '';
  return `${rows.length === 1 ? 'Row' : 'Rows'} ${listedRows}${suffix}`;
}

function listNotices({ recordCounts, tastingCount, warnings, ignoredColumns }: ImportPreview) {
  const { created, updated, removed, unchanged } = recordCounts;
  const notices: { message: string; detail?: string }[] = [];
  if (updated + removed + unchanged > 0) {
    const counts = Object.entries({ new: created, updated, removed, unchanged }).map(
      ([label, count]) => count > 0 && `${count.toLocaleString('en-US')} ${label}`,
    );
    notices.push({
      message: 'Entries you already have aren’t added twice.',
      detail: joinDetails(...counts),
    });
  }
  if (tastingCount > 0) {
    notices.push({ message: 'Tastings count toward your tier and palate, but earn no tokens.' });
  }
  notices.push(...warnings.map(({ message, rows }) => ({ message, detail: describeRows(rows) })));
  if (ignoredColumns.length > 0) {
    const message = `${formatCount(ignoredColumns.length, 'column is', 'columns are')} left out.`;
    notices.push({ message, detail: ignoredColumns.join(', ') });
  }
  return notices;
}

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

interface PreviewSummaryProps {
  fileName: string;
  preview: ImportPreview;
  onChangeFileKind(fileKind: FileKind): void;
}

export function PreviewSummary({ fileName, preview, onChangeFileKind }: PreviewSummaryProps) {
  return (
    <Column gap="md">
      <IconHeading
        icon="document-text-outline"
        title={fileName}
        detail={SOURCE_LABELS[preview.source]}
      />
      {preview.isFileKindAmbiguous && (
        <PillGroup
          label="Do you have these wines at home?"
          options={FILE_KIND_OPTIONS}
          value={preview.fileKind}
          onChange={onChangeFileKind}
        />
      )}
      <Row gap="md">
        <CountTile count={preview.bottleCount} noun="bottle" />
        <CountTile count={preview.tastingCount} noun="tasting" />
      </Row>
      {listNotices(preview).map(({ message, detail }) => (
        <Row key={message} style={styles.notice}>
          <Icon name="information-circle-outline" size={18} color="accentText" />
          <Column isFlexible>
            <AppText variant="small" color="body">
              {message}
            </AppText>
            {detail ? <AppText variant="caption">{detail}</AppText> : null}
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ notice: { alignItems: 'flex-start' } });
