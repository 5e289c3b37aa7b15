import { formatCount } from '@corklight/core/text';
import {
  assertImportSize,
  type ImportAnswers,
  type ImportRecord,
  type ImportRequest,
} from '@corklight/core/transfer/imports';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { commitImport, fetchImports, previewImport, undoImport } from '../api/transfer';
import { getDevice } from '../device/deviceRegistry';
import { requestCellarPull } from '../stores/cellar/cellarStore';
import { confirmAction } from '../stores/dialog';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showToast } from '../stores/toast';
import { getToday } from '../utils/calendarDates';

export function useImportHistory(userId: string) {
  return useQuery({
    queryKey: createQueryKey('imports', userId),
    queryFn: fetchImports,
    staleTime: 0,
  });
}

/** An import or undo, even a partial one, changes the cellar, journal, tier, palate and picks. */
function refreshMemberData(): void {
  requestCellarPull();
  void queryClient.invalidateQueries();
}

/** The state of one import, from choosing a file to undoing it. */
export function useImport(userId: string) {
  const navigation = useNavigation();
  const [request, setRequest] = useState<ImportRequest | null>(null);
  const [progress, setProgress] = useState(0);
  const [isPausing, setIsPausing] = useState(false);
  const isPauseRequested = useRef(false);

  const preview = useMutation({ mutationFn: previewImport });

  const commit = useMutation({
    mutationFn: (answeredRequest: ImportRequest) => {
      setProgress(0);
      setIsPausing(false);
      isPauseRequested.current = false;
      return commitImport(userId, answeredRequest, setProgress, () => isPauseRequested.current);
    },
    // The import continues after the member leaves the screen.
    onSuccess: ({ isComplete }) => {
      if (isComplete && !navigation.isFocused()) {
        showToast('Your import is finished');
      }
    },
    onError: () => {
      if (!navigation.isFocused()) {
        showToast('Your import stopped. Import the same file to continue.', { kind: 'error' });
      }
    },
    onSettled: refreshMemberData,
  });

  const pickFile = useMutation({
    mutationFn: async () => {
      const file = await getDevice().files.pickFile();
      if (!file) {
        return;
      }
      assertImportSize(file.byteCount);
      const fileRequest = {
        fileName: file.name,
        content: await file.readBase64(),
        today: getToday(),
      };
      commit.reset();
      setRequest(fileRequest);
      preview.mutate(fileRequest);
    },
  });

  const undo = useMutation({
    mutationFn: (importId: string) => {
      setProgress(0);
      return undoImport(userId, importId, setProgress);
    },
    onSuccess: (keptCount, importId) => {
      queryClient.setQueryData<ImportRecord[]>(createQueryKey('imports', userId), imports =>
        imports?.filter(record => record.id !== importId),
      );
      const keptEntries = formatCount(keptCount, 'entry', 'entries');
      showToast(
        keptCount > 0 ? `Import undone. We kept ${keptEntries} you had edited.` : 'Import undone',
      );
    },
    onSettled: refreshMemberData,
  });

  function resetImport(): void {
    setRequest(null);
    [pickFile, preview, commit, undo].forEach(mutation => mutation.reset());
  }

  function answerQuestion(answers: ImportAnswers): void {
    if (request) {
      setRequest({ ...request, ...answers });
      preview.mutate({ ...request, ...answers });
    }
  }

  function pauseImport(): void {
    setIsPausing(true);
    isPauseRequested.current = true;
  }

  async function confirmUndo(importId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message:
        'This removes what it added and restores what it changed. You keep your tier and anything you’ve edited since.',
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      undo.mutate(importId, { onSuccess: resetImport });
    }
  }

  return {
    request,
    progress,
    isPausing,
    pickFile,
    preview,
    commit,
    undo,
    answerQuestion,
    pauseImport,
    confirmUndo,
    resetImport,
  };
}
