import '../support/emptyProject';
import fc from 'fast-check';
import sum from 'lodash/sum';
import { readOwnReview } from '../../functions/src/reviews/readReviews';
import { deleteReview, postReview } from '../../functions/src/reviews/writeReviews';
import { awardTokens } from '../../functions/src/rewards/awardTokens';
import { redeemPerk } from '../../functions/src/rewards/redemptions';
import { reconcileTasting } from '../../functions/src/journal/reconcileTasting';
import { firestore } from '../support/admin';
import {
  createPerk,
  createScan,
  createTasting,
  createWine,
  readLedgerAmounts,
  readTokenBalance,
  REVIEW_INPUT,
} from '../support/community';
import { createMember } from '../support/members';

let uid;
let wineId;

beforeEach(async () => {
  [{ uid }, wineId] = await Promise.all([createMember(), createWine()]);
});

async function deleteTasting(reference) {
  await firestore.doc(`tastings/${reference.refId}`).update({ isDeleted: true });
  return awardTokens(uid, reference);
}

async function logTasting() {
  const reference = await createTasting(uid, wineId);
  await awardTokens(uid, reference);
  return reference;
}

async function spendTokens(cost) {
  const { perkId } = await createPerk({ cost });
  await redeemPerk(uid, { perkId, requestId: 'first' });
}

describe('a scan', () => {
  test('earns once', async () => {
    const reference = await createScan(uid, wineId);
    await awardTokens(uid, reference);
    expect(await awardTokens(uid, reference)).toMatchObject({ amount: 0, tokenBalance: 2 });
  });

  test('earns nothing after the tenth of the day', async () => {
    for (let index = 0; index < 10; index += 1) {
      await awardTokens(uid, await createScan(uid, wineId));
    }
    const award = await awardTokens(uid, await createScan(uid, wineId));
    expect(award).toMatchObject({ amount: 0, isLimitReached: true, tokenBalance: 20 });
  });

  test.each([
    ['of another member', () => createScan('other-member', wineId)],
    ['that has expired', () => createScan(uid, wineId, -1)],
    ['that found another wine', async () => ({ ...(await createScan(uid, 'other-wine')), wineId })],
  ])('%s is rejected', async (_name, createReference) => {
    await expect(awardTokens(uid, await createReference())).rejects.toThrow(/scan/);
  });
});

describe('a tasting', () => {
  test('sent twice at once earns once', async () => {
    const reference = await createTasting(uid, wineId);
    await Promise.all([awardTokens(uid, reference), awardTokens(uid, reference)]);
    expect(await readLedgerAmounts(uid)).toEqual([5]);
  });

  test('reports an award that the trigger made first', async () => {
    const reference = await createTasting(uid, wineId);
    await reconcileTasting(uid, reference.refId);
    expect(await awardTokens(uid, reference)).toMatchObject({ amount: 5, tokenBalance: 5 });
  });

  test('of another member earns nothing', async () => {
    await awardTokens(uid, await createTasting('other-member', wineId));
    expect(await readLedgerAmounts(uid)).toEqual([]);
  });

  test('reverses at most the balance', async () => {
    const reference = await logTasting();
    await spendTokens(3);
    expect(await deleteTasting(reference)).toMatchObject({ amount: -2, tokenBalance: 0 });
  });

  test('earns nothing after the fortieth of the day', async () => {
    for (let index = 0; index < 40; index += 1) {
      await logTasting();
    }
    const award = await awardTokens(uid, await createTasting(uid, wineId));
    expect(award).toMatchObject({ amount: 0, isLimitReached: true, tokenBalance: 200 });
  });
});

test.each([1, 2, 3])(
  'the ledger sums to a non-negative balance throughout sequence %i',
  async seed => {
    const tastings = [await logTasting()];
    const references = [...tastings];
    const operations = {
      async scan() {
        references.push(await createScan(uid, wineId));
        await awardTokens(uid, references.at(-1));
      },
      async taste() {
        tastings.push(await logTasting());
        references.push(tastings.at(-1));
      },
      deleteTasting: index => deleteTasting(tastings[index % tastings.length]),
      async toggleReview() {
        const { review } = await readOwnReview(uid, wineId);
        await (review ? deleteReview(uid, review.id) : postReview(uid, wineId, REVIEW_INPUT));
      },
      // A redemption above the balance is rejected, and must leave the ledger unchanged.
      redeem: index => Promise.allSettled([spendTokens(index + 1)]),
      replay: index => awardTokens(uid, references[index % references.length]),
    };
    const stepArbitrary = fc.tuple(fc.constantFrom(...Object.values(operations)), fc.nat(15));
    for (const [runOperation, index] of fc.sample(stepArbitrary, { seed, numRuns: 30 })) {
      await runOperation(index);
      const tokenBalance = await readTokenBalance(uid);
      expect(tokenBalance).toBe(sum(await readLedgerAmounts(uid)));
      expect(tokenBalance).toBeGreaterThanOrEqual(0);
    }
  },
);
