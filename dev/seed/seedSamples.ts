import type { Wine } from '@corklight/core/wine';
import { resolveVerifiedEmail } from '../../functions/src/accounts/authUsers';
import { createUser } from '../../functions/src/accounts/users';
import { SAMPLE_ACCOUNTS } from './sampleAccounts';

export async function seedSamples(_wines: Wine[]): Promise<void> {
  for (const { email, displayName } of SAMPLE_ACCOUNTS) {
    await createUser(await resolveVerifiedEmail(email), displayName);
  }
}
