import { useMutation } from '@tanstack/react-query';
import { deleteMatch, saveMatch } from '../api/matches';
import { getDevice } from '../device/deviceRegistry';
import { showErrorToast, showToast } from '../stores/toast';
import { invalidateHistory } from './useHistory';

export function useSaveMatch() {
  return useMutation({
    mutationFn: saveMatch,
    onSuccess: () => {
      getDevice().playHaptic('success');
      showToast('Match saved to your profile');
      invalidateHistory('matches');
    },
    onError: showErrorToast,
  });
}

export function useDeleteMatch() {
  return useMutation({
    mutationFn: deleteMatch,
    onSuccess: () => invalidateHistory('matches'),
    onError: showErrorToast,
  });
}
