import { useMutation } from '@tanstack/react-query';
import { deleteMatch, saveMatch } from '../api/matches';
import { getDevice } from '../device/deviceRegistry';
import { invalidateQueries } from '../stores/queryCache';
import { showErrorToast, showToast } from '../stores/toast';

export function useSaveMatch() {
  return useMutation({
    mutationFn: saveMatch,
    onSuccess: () => {
      getDevice().playHaptic('success');
      showToast('Match saved to your profile');
      void invalidateQueries('matches');
    },
    onError: showErrorToast,
  });
}

export function useDeleteMatch() {
  return useMutation({
    mutationFn: deleteMatch,
    onSuccess: () => {
      void invalidateQueries('matches');
    },
    onError: showErrorToast,
  });
}
