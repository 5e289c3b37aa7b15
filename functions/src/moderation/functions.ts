import {
  dismissReportsContract,
  listAllPerksContract,
  listHiddenReviewsContract,
  listModerationLogContract,
  listPartnerCodesContract,
  listReportsContract,
  listSuspendedMembersContract,
  movePartnerCodesContract,
  reinstateMemberContract,
  removePartnerCodesContract,
  reportContentContract,
  savePerkContract,
  setModeratorRoleContract,
  setReviewHiddenContract,
  suspendAuthorContract,
} from '@corklight/core/moderation';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { reportContent } from '../reviews/reports';
import { listPerks } from '../rewards/perks';
import { dismissReports, setReviewHidden } from './moderateReviews';
import { listModerationLog } from './moderationLog';
import { listHiddenReviews, listReportedItems } from './moderationQueues';
import { listPartnerCodes, movePartnerCodes, removePartnerCodes } from './partnerCodes';
import { savePerk } from './savePerk';
import { setModeratorRole } from './setModeratorRole';
import { listSuspendedMembers, reinstateMember, suspendAuthor } from './suspensions';

export function createModerationFunctions() {
  const options = { access: 'moderator', runtime: RUNTIMES.standard } as const;
  const suspensionOptions = { ...options, runtime: RUNTIMES.bulk, secrets: ['HASH_SECRET'] };
  return {
    reportContent: createCallable(
      reportContentContract,
      { ...options, access: 'member' },
      async ({ reason, ...target }, { user }) => {
        await reportContent(user.id, target, reason);
        return {};
      },
    ),

    listReports: createCallable(listReportsContract, options, ({ cursor }) =>
      listReportedItems(cursor),
    ),

    dismissReports: createCallable(dismissReportsContract, options, async (target, { user }) => {
      await dismissReports(target, user.id);
      return {};
    }),

    listHiddenReviews: createCallable(listHiddenReviewsContract, options, ({ cursor }) =>
      listHiddenReviews(cursor),
    ),

    setReviewHidden: createCallable(setReviewHiddenContract, options, async (request, { user }) => {
      await setReviewHidden(request.reviewId, request.hidden, user.id);
      return {};
    }),

    suspendAuthor: createCallable(
      suspendAuthorContract,
      suspensionOptions,
      async ({ reviewId }, { user }) => {
        await suspendAuthor(reviewId, user.id);
        return {};
      },
    ),

    reinstateMember: createCallable(
      reinstateMemberContract,
      suspensionOptions,
      async ({ memberId }, { user }) => {
        await reinstateMember(memberId, user.id);
        return {};
      },
    ),

    listSuspendedMembers: createCallable(listSuspendedMembersContract, options, ({ cursor }) =>
      listSuspendedMembers(cursor),
    ),

    listModerationLog: createCallable(listModerationLogContract, options, ({ cursor }) =>
      listModerationLog(cursor),
    ),

    listAllPerks: createCallable(listAllPerksContract, options, async () => ({
      perks: await listPerks(),
    })),

    savePerk: createCallable(savePerkContract, options, (request, { user }) =>
      savePerk(request, user.id),
    ),

    listPartnerCodes: createCallable(listPartnerCodesContract, options, ({ perkId, cursor }) =>
      listPartnerCodes(perkId, cursor),
    ),

    removePartnerCodes: createCallable(removePartnerCodesContract, options, (selection, { user }) =>
      removePartnerCodes(selection, user.id),
    ),

    movePartnerCodes: createCallable(movePartnerCodesContract, options, (request, { user }) =>
      movePartnerCodes(request, request.targetPerkId, user.id),
    ),

    setModeratorRole: createCallable(
      setModeratorRoleContract,
      options,
      ({ email, isModerator }, { user }) => setModeratorRole(email, isModerator, user.id),
    ),
  };
}
