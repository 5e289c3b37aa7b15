import { createAccountFunctions } from './accounts/functions';
import { createCatalogFunctions } from './catalog/functions';
import { createDeletionFunctions } from './deletion/functions';
import { createJournalFunctions } from './journal/functions';
import { createModerationFunctions } from './moderation/functions';
import { createReviewFunctions } from './reviews/functions';
import { createRewardFunctions } from './rewards/functions';
import { createScanFunctions } from './scans/functions';
import { createSommelierFunctions } from './sommelier/functions';
import { createTransferFunctions } from './transfer/functions';
import type { Services } from './services/services';

export function createFunctions(services: Services) {
  return {
    ...createAccountFunctions(services),
    ...createCatalogFunctions(),
    ...createDeletionFunctions(),
    ...createJournalFunctions(),
    ...createModerationFunctions(),
    ...createReviewFunctions(),
    ...createRewardFunctions(),
    ...createScanFunctions(services),
    ...createSommelierFunctions(services),
    ...createTransferFunctions(),
  };
}
