import { createAccountFunctions } from './accounts/functions';
import { createAdviceFunctions } from './advice/functions';
import { createBottleScanFunctions } from './bottle_scans/functions';
import { createCatalogFunctions } from './catalog/functions';
import { createDeletionFunctions } from './deletion/functions';
import { createDiagnosticFunctions } from './diagnostics/functions';
import { createJournalFunctions } from './journal/functions';
import { createListScanFunctions } from './list_scans/functions';
import { createModerationFunctions } from './moderation/functions';
import { createPublicPageFunctions } from './public_pages/functions';
import { createReviewFunctions } from './reviews/functions';
import { createRewardFunctions } from './rewards/functions';
import { createSommelierFunctions } from './sommelier/functions';
import { createTransferFunctions } from './transfer/functions';
import type { Services } from './services/services';

export function createFunctions(services: Services) {
  return {
    ...createAccountFunctions(services),
    ...createAdviceFunctions(),
    ...createBottleScanFunctions(services),
    ...createCatalogFunctions(),
    ...createDeletionFunctions(),
    ...createDiagnosticFunctions(),
    ...createJournalFunctions(),
    ...createListScanFunctions(services),
    ...createModerationFunctions(),
    ...createPublicPageFunctions(),
    ...createReviewFunctions(),
    ...createRewardFunctions(),
    ...createSommelierFunctions(services),
    ...createTransferFunctions(),
  };
}
