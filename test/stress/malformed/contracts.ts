import * as account from '@corklight/core/account';
import * as advice from '@corklight/core/advice/contracts';
import type { CallableContract } from '@corklight/core/callable';
import * as catalog from '@corklight/core/catalog';
import * as deletion from '@corklight/core/deletion';
import * as errorReports from '@corklight/core/errorReports';
import * as listScan from '@corklight/core/list_scans/listScan';
import * as moderation from '@corklight/core/moderation';
import * as premiumFeatures from '@corklight/core/premiumFeatures';
import * as reviews from '@corklight/core/reviews';
import * as rewards from '@corklight/core/rewards';
import * as scans from '@corklight/core/bottle_scans/bottleScan';
import * as chat from '@corklight/core/sommelier/chat';
import * as memory from '@corklight/core/sommelier/memory';
import * as exportFiles from '@corklight/core/transfer/exports';
import * as importFiles from '@corklight/core/transfer/imports';
import { createFunctions } from '../../../functions/src/createFunctions';
import { createServices } from '../../../functions/src/createServices';

const CORE_EXPORTS = {
  ...account,
  ...advice,
  ...catalog,
  ...chat,
  ...deletion,
  ...errorReports,
  ...exportFiles,
  ...importFiles,
  ...listScan,
  ...memory,
  ...moderation,
  ...premiumFeatures,
  ...reviews,
  ...rewards,
  ...scans,
};

/** Returns the contract of every deployed callable. */
export function listContracts(): CallableContract[] {
  return Object.entries(createFunctions(createServices()))
    .filter(([, { __endpoint }]) => __endpoint.callableTrigger)
    .map(([name]) => {
      const contract = CORE_EXPORTS[`${name}Contract`];
      if (!contract) {
        throw new Error(`CORE_EXPORTS has no ${name}Contract.`);
      }
      return contract;
    });
}
