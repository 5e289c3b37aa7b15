import { formatCount } from '@corklight/core/text';
import type { ImportRecord } from '@corklight/core/transfer/imports';
import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useRef, useState } from 'react';
import { commitUpload, fetchImports, undoImport, type Upload } from '../api/transfer';
import { requestCellarPull } from '../stores/cellar/cellarStore';
import { confirmAction } from '../stores/dialog';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showToast } from '../stores/toast';
import { useImportPreview } from './useImportPreview';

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
  const [progress, setProgress] = useState(0);
  const [isPausing, setIsPausing] = useState(false);
  const isPauseRequested = useRef(false);

  const commit = useMutation({
    gcTime: 0,
    mutationFn: (upload: Upload) => {
      setProgress(0);
      setIsPausing(false);
      isPauseRequested.current = false;
      return commitUpload(userId, upload, setProgress, () => isPauseRequested.current);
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

  const preview = useImportPreview(commit.reset);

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
    preview.resetPreview();
    commit.reset();
    undo.reset();
  }

  function pauseImport(): void {
    setIsPausing(true);
    isPauseRequested.current = true;
  }

  async function confirmUndo(importId: string): Promise<void> {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message:
        'This removes what it added and restores what it changed. You keep your tier, your quiz result and anything you’ve edited since.',
      confirmLabel: 'Undo import',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (isConfirmed) {
      undo.mutate(importId, { onSuccess: resetImport });
    }
  }

  return { progress, isPausing, preview, commit, undo, pauseImport, confirmUndo, resetImport };
}
