import type { PreviewRow } from '@corklight/core/transfer/imports';
import { useState } from 'react';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Screen } from '../common/Screen';
import { ColumnsStep } from './ColumnsStep';
import { DateOrderQuestion } from './DateOrderQuestion';
import { describeAdditions, describeCounts, describeEntries } from './describeCounts';
import { PreviewList } from './PreviewList';
import type { AnswerProps } from './PreviewQuestions';
import { PreviewSummary } from './PreviewSummary';
import { RowWineSheet } from './RowWineSheet';

interface PreviewStepProps extends AnswerProps {
  fileName: string;
  /** True while the preview for a new answer loads. */
  isRefreshing: boolean;
  onCommit(): void;
  onPickFile(): void;
  onBack(): void;
}

function PreviewFooter({ preview, isRefreshing, onCommit, onPickFile }: PreviewStepProps) {
  const { source, additions, entryChanges, recordCounts } = preview;
  const addedText = describeCounts(additions) || describeAdditions(additions);
  const changedText = entryChanges.length > 0 ? describeEntries(entryChanges.length) : '';
  if (!addedText && !changedText) {
    return (
      <>
        <AppText variant="small" isCentered>
          {recordCounts.unchanged > 0
            ? 'There’s nothing new in this file.'
            : 'This file has nothing to import.'}
        </AppText>
        <Button label="Choose another file" isLoading={isRefreshing} onPress={onPickFile} />
      </>
    );
  }
  const importLabel = addedText ? `Import ${addedText}` : `Update ${changedText}`;
  return (
    <>
      {addedText !== '' && changedText !== '' && (
        <AppText variant="small" isCentered>
          This also changes {changedText} you already have.
        </AppText>
      )}
      <Button
        label={source === 'backup' ? 'Restore this backup' : importLabel}
        isLoading={isRefreshing}
        onPress={onCommit}
      />
    </>
  );
}

export function PreviewStep(props: PreviewStepProps) {
  const { fileName, preview, answers, onAnswer, onBack } = props;
  const answerProps = { preview, answers, onAnswer };
  const [areColumnsOpen, setAreColumnsOpen] = useState(false);
  const [editedRow, setEditedRow] = useState<PreviewRow | null>(null);

  function chooseWine({ wineKey }: PreviewRow, wineId: string | null): void {
    setEditedRow(null);
    onAnswer({ wineChoices: { ...answers.wineChoices, [wineKey]: wineId } });
  }

  if (areColumnsOpen) {
    return <ColumnsStep {...answerProps} onClose={() => setAreColumnsOpen(false)} />;
  }
  if (preview.ambiguousDate && !answers.dateOrder) {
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
        onChangeWine={setEditedRow}
        header={
          <PreviewSummary
            {...answerProps}
            fileName={fileName}
            onOpenColumns={() => setAreColumnsOpen(true)}
          />
        }
      />
      {editedRow && (
        <RowWineSheet
          row={editedRow}
          onSelect={wineId => chooseWine(editedRow, wineId)}
          onClose={() => setEditedRow(null)}
        />
      )}
    </Screen>
  );
}
