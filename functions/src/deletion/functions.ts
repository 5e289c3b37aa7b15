import { deleteAccountContract } from '@corklight/core/deletion';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { deleteAccount, resumeDeletions } from './deleteAccount';

export function createDeletionFunctions() {
  return {
    // Not `member`: the caller of a resumed deletion has no active user document.
    deleteAccount: createCallable(
      deleteAccountContract,
      { access: 'authenticated', runtime: RUNTIMES.bulk },
      async (_request, { uid }) => {
        await deleteAccount(uid);
        return {};
      },
    ),

    resumeDeletions: onSchedule({ ...RUNTIMES.bulk, schedule: 'every 1 hours' }, resumeDeletions),
  };
}
