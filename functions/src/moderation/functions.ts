import {
  dismissReportsContract,
  listAllPerksContract,
  listHiddenReviewsContract,
  listReportsContract,
  reportContentContract,
  savePerkContract,
  setModeratorRoleContract,
  setReviewHiddenContract,
} from '@corklight/core/moderation';
import { createCallable } from '../platform/callable';
import { RUNTIMES } from '../platform/runtime';
import { listPerks } from '../rewards/perks';
import { listHiddenReviews, listReportedItems, setReviewHidden } from './moderateReviews';
import { dismissReports, reportContent } from '../reviews/reports';
import { savePerk } from './savePerk';
import { setModeratorRole } from './setModeratorRole';

export function createModerationFunctions() {
  const options = { access: 'moderator', runtime: RUNTIMES.standard } as const;
  return {
    reportContent: createCallable(
      reportContentContract,
      { ...options, access: 'member' },
      async ({ reason, ...target }, { user }) => {
        await reportContent(user.id, target, reason);
        return {};
      },
    ),

    listReports: createCallable(listReportsContract, options, async () => ({
      items: await listReportedItems(),
    })),

    dismissReports: createCallable(dismissReportsContract, options, async target => {
      await dismissReports(target);
      return {};
    }),

    listHiddenReviews: createCallable(listHiddenReviewsContract, options, ({ cursor }) =>
      listHiddenReviews(cursor),
    ),

    setReviewHidden: createCallable(setReviewHiddenContract, options, async request => {
      await setReviewHidden(request.reviewId, request.hidden);
      return {};
    }),

    listAllPerks: createCallable(listAllPerksContract, options, async () => ({
      perks: await listPerks(),
    })),

    savePerk: createCallable(savePerkContract, options, savePerk),

    setModeratorRole: createCallable(
      setModeratorRoleContract,
      options,
      ({ email, isModerator }, { user }) => setModeratorRole(email, isModerator, user.id),
    ),
  };
}
