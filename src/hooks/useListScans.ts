import type { ListScan } from '@corklight/core/list_scans/listScan';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import {
  correctListEntry,
  deleteListScan,
  fetchListScan,
  parseWineList,
  setListMeal,
} from '../api/listScans';
import { getMember } from '../stores/account';
import { discardPhotos, readKeptPhoto, setDraftMeal } from '../stores/keptPhotos';
import { invalidateQueries, queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';

export function useListScan(listScanId: string) {
  return useQuery({
    queryKey: createQueryKey('listScan', listScanId),
    queryFn: () => fetchListScan(listScanId),
  });
}

export function cacheListScan(listScan: ListScan): void {
  // A reply can arrive after its member signed out.
  if (listScan.userId === getMember()?.id) {
    queryClient.setQueryData(createQueryKey('listScan', listScan.id), listScan);
  }
}

function handleListChange(listScan: ListScan): void {
  cacheListScan(listScan);
  void invalidateQueries('listScans');
}

export function useListParsing() {
  const [completedPageCount, setCompletedPageCount] = useState<number | null>(null);
  const parseList = useMutation({
    mutationFn: async ({ photoIds, meal }: { photoIds: string[]; meal: string }) => {
      setCompletedPageCount(null);
      const images = await Promise.all(photoIds.map(readKeptPhoto));
      return parseWineList(images, meal, setCompletedPageCount);
    },
    onSuccess: async (listScan, { photoIds }) => {
      handleListChange(listScan);
      setDraftMeal('');
      await discardPhotos(photoIds);
    },
  });
  return { parseList, completedPageCount };
}

export function useSetListMeal(listScanId: string) {
  return useMutation({
    mutationFn: (meal: string) => setListMeal(listScanId, meal),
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
