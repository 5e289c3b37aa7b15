import type { Wine } from '@corklight/core/wine';
import { resolveVerifiedEmail } from '../../functions/src/accounts/authUsers';
import { savePerk } from '../../functions/src/moderation/savePerk';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';
import { SAMPLE_PERKS } from './samplePerks';
import { seedMember } from './seedMember';
import { hasSampleReviews, seedReviews, selectPopularWines } from './seedReviews';

export async function setTriggersEnabled(isEnabled: boolean): Promise<void> {
  const hubHost = process.env.FIREBASE_EMULATOR_HUB;
  if (!hubHost) {
    throw new Error('FIREBASE_EMULATOR_HUB is not set.');
  }
  const url = `http://${hubHost}/functions/${isEnabled ? 'enable' : 'disable'}BackgroundTriggers`;
  const response = await fetch(url, { method: 'PUT' });
  if (!response.ok) {
    throw new Error(`${url} returned HTTP ${response.status}.`);
  }
}

/** Does nothing if the samples exist, so that a restart keeps the changes made to them. */
export async function seedSamples(wines: Wine[]): Promise<void> {
  if (await hasSampleReviews()) {
    return;
  }
  const popularWines = selectPopularWines(wines);
  // The samples include every derived value, so their hundreds of triggers would have no work.
  await setTriggersEnabled(false);
  try {
    for (const perk of SAMPLE_PERKS) {
      await savePerk(perk);
    }
    for (const account of SAMPLE_ACCOUNTS) {
      await seedMember(await resolveVerifiedEmail(account.email), account, popularWines);
    }
    await seedReviews(popularWines);
  } finally {
    await setTriggersEnabled(true);
  }
}
