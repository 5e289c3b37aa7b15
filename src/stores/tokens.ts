import type { EarningKind, TokenAward, TokenReference } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { awardTokens } from '../api/rewards';
import { getMember, updateAccount } from './account';
import { invalidateQueries } from './queryCache';
import { showToast } from './toast';

function describeAward(kind: EarningKind, { amount, isLimitReached }: TokenAward): string | null {
  if (amount > 0) {
    return `+${formatCount(amount, 'token')} for your ${kind}`;
  }
  if (amount < 0) {
    return `${formatCount(-amount, 'token')} taken back for the deleted ${kind}`;
  }
  return isLimitReached ? `You’ve earned all of today’s ${kind} tokens` : null;
}

/** Settles the tokens of a saved or deleted record, updates the account and shows the change. */
export async function settleTokens(userId: string, reference: TokenReference): Promise<TokenAward> {
  try {
    const award = await awardTokens(userId, reference);
    const { tokenBalance, tier, triedCount, palate } = award;
    updateAccount(userId, { user: { tokenBalance, tier, triedCount }, palate });
    const message = describeAward(reference.kind, award);
    if (message && getMember()?.id === userId) {
      showToast(message, { kind: 'tokens' });
    }
    return award;
  } catch (error) {
    // The server can have changed the balance although the response was lost.
    void invalidateQueries('account');
    throw error;
  } finally {
    void invalidateQueries('tokenEvents');
  }
}

/** Like settleTokens, for a record whose tokens the server also settles itself. Never rejects. */
export function claimTokens(userId: string, reference: TokenReference): Promise<TokenAward | null> {
  return settleTokens(userId, reference).catch(() => null);
}
