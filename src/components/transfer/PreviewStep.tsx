import type { ImportAnswers, ImportPreview, ImportRequest } from '@corklight/core/transfer/imports';
import { formatCount } from '@corklight/core/text';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { DateOrderQuestion } from './DateOrderQuestion';
import { describeCounts } from './describeCounts';
import { PreviewList } from './PreviewList';
import { PreviewSummary } from './PreviewSummary';

interface PreviewStepProps {
  request: ImportRequest;
  preview: ImportPreview;
  onAnswer(answers: ImportAnswers): void;
  onCommit(): void;
  onPickFile(): void;
  onBack(): void;
}

function PreviewFooter({ preview, onCommit, onPickFile }: PreviewStepProps) {
  const { created, updated, removed, unchanged } = preview.recordCounts;
  const changeCount = created + updated + removed;
  if (changeCount === 0) {
    return (
      <>
        <AppText variant="small" isCentered>
          {unchanged > 0 ? 'There’s nothing new in this file.' : 'This file has nothing to import.'}
        </AppText>
        <Button label="Choose another file" onPress={onPickFile} />
      </>
    );
  }
  const isAllNew = updated + removed + unchanged === 0;
  const subject = isAllNew ? describeCounts(preview) : formatCount(changeCount, 'change');
  return <Button label={`Import ${subject}`} onPress={onCommit} />;
}

export function PreviewStep(props: PreviewStepProps) {
  const { request, preview, onAnswer, onBack } = props;
  if (preview.ambiguousDate && !request.dateOrder) {
    return (
      <Screen title="Import" onBack={onBack}>
        <DateOrderQuestion
          date={preview.ambiguousDate}
          onAnswer={dateOrder => onAnswer({ dateOrder })}
        />
      </Screen>
    );
  }
  return (
    <Screen
      title="Preview"
      onBack={onBack}
      isScrollable={false}
      footer={<PreviewFooter {...props} />}
    >
      <PreviewList
        preview={preview}
        header={
          <PreviewSummary
            fileName={request.fileName}
            preview={preview}
            onChangeFileKind={fileKind => onAnswer({ fileKind })}
          />
        }
      />
    </Screen>
  );
}
