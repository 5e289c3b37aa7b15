import { formatCount } from '@corklight/core/text';
import type { FileKind, ImportPreview, ImportSource } from '@corklight/core/transfer/imports';
import { AppText } from '../common/AppText';
import { Card, Column, Row } from '../common/Layout';
import { PillGroup } from '../common/PillGroup';
import { IconHeading } from './IconHeading';
import { PreviewNotices } from './PreviewNotices';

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
      <PreviewNotices preview={preview} />
    </Column>
  );
}
