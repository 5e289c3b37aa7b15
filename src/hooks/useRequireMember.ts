import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { getMember } from '../stores/account';
import { setPendingAction, type MemberAction } from '../stores/pendingAction';

/**
 * Returns a function that runs `action` for a member. For a guest it opens Sign up, then returns
 * to the current screen and runs `action`. `purpose` completes "Sign up to …".
 */
export function useRequireMember() {
  const navigation = useNavigation();
  return useCallback(
    (purpose: string, action?: MemberAction) => {
      const member = getMember();
      if (member) {
        action?.(member);
      } else {
        setPendingAction(action);
        navigation.navigate('SignIn', { purpose });
      }
    },
    [navigation],
  );
}
