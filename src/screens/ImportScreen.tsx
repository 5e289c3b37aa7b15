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
  const { progress, isPausing, preview, commit, undo, pauseImport, confirmUndo, resetImport } =
    useImport(userId);
  const { reviewed, request, pickFile } = preview;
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
  if (pickFile.isError || (!reviewed && hasErrorCode(request.error, 'invalid-argument'))) {
    return (
      <Screen title="Import" onBack={resetImport}>
        <EmptyState
          scene="error"
          title="We can’t read that file"
          hint={describeError(pickFile.error ?? request.error)}
          actions={[{ label: 'Choose another file', onPress: openFilePicker }]}
        />
      </Screen>
    );
  }
  if (request.isIdle) {
    return <ImportStart userId={userId} onPickFile={openFilePicker} onUndo={confirmUndo} />;
  }
  if (!reviewed) {
    return (
      <Screen title="Import" onBack={resetImport}>
        {request.isError ? (
          <ErrorState
            error={request.error}
            onRetry={() => preview.loadPreview(request.variables)}
          />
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
          onContinue={() => commit.mutate(reviewed.upload)}
          onClose={resetImport}
        />
      </Screen>
    );
  }
  if (commit.isSuccess) {
    return (
      <Screen title="Import" isScrollable={false}>
        <ImportDone
          preview={reviewed.preview}
          importId={commit.data.importId}
          onPickFile={openFilePicker}
          onUndo={confirmUndo}
        />
      </Screen>
    );
  }
  return (
    <PreviewStep
      fileName={reviewed.upload.options.fileName}
      preview={reviewed.preview}
      answers={preview.answers}
      isRefreshing={request.isPending}
      onAnswer={preview.changeAnswers}
      onCommit={() => commit.mutate(reviewed.upload)}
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
