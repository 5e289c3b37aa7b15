import { hasErrorCode } from '@corklight/core/errors';
import { MemberGate } from '../components/account/MemberGate';
import { Button } from '../components/common/Button';
import { EmptyState } from '../components/common/EmptyState';
import { ErrorState } from '../components/common/ErrorState';
import { Screen } from '../components/common/Screen';
import { ImportDone } from '../components/transfer/ImportDone';
import { ImportInterrupted } from '../components/transfer/ImportInterrupted';
import { ImportProgress } from '../components/transfer/ImportProgress';
import { ImportStart } from '../components/transfer/ImportStart';
import { PreviewStep } from '../components/transfer/PreviewStep';
import { useImport } from '../hooks/useImport';
import { describeError } from '../utils/describeError';

function ImportSteps({ userId }: { userId: string }) {
  const { request, progress, isPausing, pickFile, preview, commit, undo, ...actions } =
    useImport(userId);
  const { answerQuestion, pauseImport, confirmUndo, resetImport } = actions;
  const openFilePicker = () => pickFile.mutate();

  if (undo.isPending) {
    return (
      <Screen title="Import">
        <ImportProgress
          icon="arrow-undo"
          title="Undoing the import"
          hint="Entries you’ve edited stay as they are."
          fraction={progress}
        />
      </Screen>
    );
  }
  if (undo.isError) {
    return (
      <Screen title="Import" onBack={resetImport}>
        <ErrorState
          error={undo.error}
          onRetry={() => undo.mutate(undo.variables, { onSuccess: resetImport })}
        />
      </Screen>
    );
  }
  if (pickFile.isError || hasErrorCode(preview.error, 'invalid-argument')) {
    return (
      <Screen title="Import" onBack={resetImport}>
        <EmptyState
          scene="error"
          title="We can’t read that file"
          hint={describeError(pickFile.error ?? preview.error)}
          actions={[{ label: 'Choose another file', onPress: openFilePicker }]}
        />
      </Screen>
    );
  }
  if (!request) {
    return <ImportStart userId={userId} onPickFile={openFilePicker} onUndo={confirmUndo} />;
  }
  if (!preview.isSuccess) {
    return (
      <Screen title="Import" onBack={resetImport}>
        {preview.isError ? (
          <ErrorState error={preview.error} onRetry={() => preview.mutate(request)} />
        ) : (
          <ImportProgress
            icon="document-text"
            title="Reading your file"
            hint="Nothing is saved yet."
          />
        )}
      </Screen>
    );
  }
  if (commit.isPending) {
    return (
      <Screen
        title="Import"
        footer={
          <Button label="Pause" variant="secondary" isLoading={isPausing} onPress={pauseImport} />
        }
      >
        <ImportProgress
          icon="download"
          title="Importing your wines"
          hint="You can keep using Corklight while this runs."
          fraction={progress}
        />
      </Screen>
    );
  }
  if (commit.isError || commit.data?.isComplete === false) {
    return (
      <Screen title="Import" onBack={resetImport}>
        <ImportInterrupted
          error={commit.error}
          onContinue={() => commit.mutate(request)}
          onClose={resetImport}
        />
      </Screen>
    );
  }
  if (commit.isSuccess) {
    return (
      <Screen title="Import">
        <ImportDone
          counts={preview.data}
          importId={commit.data.importId}
          onPickFile={openFilePicker}
          onUndo={confirmUndo}
        />
      </Screen>
    );
  }
  return (
    <PreviewStep
      request={request}
      preview={preview.data}
      onAnswer={answerQuestion}
      onCommit={() => commit.mutate(request)}
      onPickFile={openFilePicker}
      onBack={resetImport}
    />
  );
}

export function ImportScreen() {
  return (
    <MemberGate title="Import" purpose="import your wines">
      {member => <ImportSteps userId={member.id} />}
    </MemberGate>
  );
}
