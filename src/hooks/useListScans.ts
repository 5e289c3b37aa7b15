import type { ListPage, ListScan } from '@corklight/core/list_scans/listScan';
import { clearPairingFit } from '@corklight/core/list_scans/mealFit';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  correctListEntry,
  deleteListScan,
  fetchListScan,
  renameListScan,
  retakeListPage,
  setListMeal,
} from '../api/listScans';
import type { CompressedPhoto } from '../device/types';
import { handleListChange } from '../stores/listScanCache';
import { invalidateQueries } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';

export function useListScan(listScanId: string) {
  return useQuery({
    queryKey: createQueryKey('listScan', listScanId),
    queryFn: () => fetchListScan(listScanId),
  });
}

/** A new meal applies at once, from the wine knowledge, and stays on screen if it cannot be saved. */
export function useListMeal(savedList: ListScan) {
  const saveMeal = useMutation({
    // One scope saves quick successive meals in order.
    scope: { id: `listMeal-${savedList.id}` },
    mutationFn: (meal: string) => setListMeal(savedList.id, meal),
    onSuccess: handleListChange,
  });
  const unsavedMeal = saveMeal.isSuccess ? undefined : saveMeal.variables;
  const listScan = useMemo(
    () =>
      unsavedMeal === undefined
        ? savedList
        : {
            ...savedList,
            meal: unsavedMeal || null,
            entries: savedList.entries.map(clearPairingFit),
          },
    [savedList, unsavedMeal],
  );
  return { listScan, saveMeal };
}

export function useRetakeListPage(page: ListPage) {
  return useMutation({
    mutationFn: (photo: CompressedPhoto) => retakeListPage(page, photo.base64),
    onSuccess: handleListChange,
  });
}

export function useRenameListScan(listScanId: string) {
  return useMutation({
    mutationFn: (name: string) => renameListScan(listScanId, name),
    onSuccess: handleListChange,
  });
}

export function useCorrectListEntry(listScanId: string, entryIndex: number) {
  return useMutation({
    mutationFn: (wineId: string | null) => correctListEntry(listScanId, entryIndex, wineId),
    onSuccess: handleListChange,
    onError: showErrorToast,
  });
}

export function useDeleteListScan(listScanId: string) {
  return useMutation({
    mutationFn: () => deleteListScan(listScanId),
    onSuccess: () => {
      void invalidateQueries('listScans');
    },
    onError: showErrorToast,
  });
}
