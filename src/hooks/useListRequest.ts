import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { getMember, useMember } from '../stores/account';
import { submitListPhotos, useListRequestStore, type ListRequest } from '../stores/listRequest';
import { showToast } from '../stores/toast';
import { describeError } from '../utils/describeError';
import { useRequireMember } from './useRequireMember';

/** The member's wine list that is being read, has failed, or is ready and not opened yet. */
export function useListRequest(): ListRequest | undefined {
  const userId = useMember()?.id;
  return useListRequestStore(requests => (userId ? requests[userId] : undefined));
}

/**
 * Returns a function that sends the kept pages. The result replaces the ListPhotos screen if that
 * is on top by then. Otherwise a toast leads to the outcome.
 */
export function useListSubmission(): () => void {
  const navigation = useNavigation();
  const requireMember = useRequireMember();

  /** The member may have left the screen that sent the pages, and opened it again. */
  function findOpenPhotosRoute() {
    const topRoute = navigation.getState()?.routes.at(-1);
    return topRoute?.name === 'ListPhotos' ? topRoute : null;
  }

  function showResult(listScanId: string, userId: string): void {
    if (userId !== getMember()?.id) {
      return;
    }
    const photosRoute = findOpenPhotosRoute();
    if (photosRoute) {
      navigation.dispatch({
        ...StackActions.replace('ListScan', { listScanId }),
        source: photosRoute.key,
      });
      return;
    }
    showToast('Your wine list is ready', {
      actions: [{ label: 'Open', onPress: () => navigation.navigate('ListScan', { listScanId }) }],
    });
  }

  function showFailure(error: Error, userId: string): void {
    if (userId === getMember()?.id && !findOpenPhotosRoute()) {
      showToast(describeError(error), {
        kind: 'error',
        actions: [{ label: 'See photos', onPress: () => navigation.navigate('ListPhotos') }],
      });
    }
  }

  const { mutate } = useMutation({
    mutationFn: submitListPhotos,
    onSuccess: showResult,
    onError: showFailure,
  });
  return () => requireMember('scan wine lists', member => mutate(member.id));
}
