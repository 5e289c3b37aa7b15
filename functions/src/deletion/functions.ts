import { deleteAccountContract, getDeletionStatusContract } from '@corklight/core/deletion';
import { onSchedule } from 'firebase-functions/v2/scheduler';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { readActiveUser } from '../platform/users';
import { deleteAccount, resumeDeletions } from './deleteAccount';

export function createDeletionFunctions() {
  return {
    // Not `member`: the caller of a resumed deletion has no active user document.
    deleteAccount: createCallable(
      deleteAccountContract,
      { access: 'authenticated', runtime: RUNTIMES.bulk },
      async (options, { uid }) => {
        await deleteAccount(uid, options);
        return {};
      },
    ),

    getDeletionStatus: createCallable(
      getDeletionStatusContract,
      { access: 'public', runtime: RUNTIMES.standard },
      async ({ userId }) => ({ isDeleted: (await readActiveUser(userId)) === null }),
    ),

    resumeDeletions: onSchedule({ ...RUNTIMES.bulk, schedule: 'every 1 hours' }, resumeDeletions),
  };
}
