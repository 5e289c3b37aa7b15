import { premiumFeatureSchema, type User } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import {
  getPerkAvailability,
  redemptionSchema,
  type Perk,
  type Redemption,
  type RedemptionRequest,
} from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { Timestamp, type Transaction } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import { readAddressCounter, readAddressHash } from '../accounts/addressCounters';
import { assertNotSuspended } from '../accounts/suspendedAccounts';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { getUserReference } from '../platform/users';
import { firestore } from '../platform/database';
import { deriveId } from '../platform/deriveId';
import { appendTokenEvent } from '../tokens/ledger';
import { perkCollection, queryUnusedCodes, readPerk } from './perks';

const redemptionCollection = firestore.collection(COLLECTIONS.redemptions);

const OUT_OF_STOCK_MESSAGE = 'That perk is out of stock. No tokens were spent.';

/** Returns the member's redemptions, newest first. */
export async function listRedemptions(
  userId: string,
  transaction?: Transaction,
): Promise<Redemption[]> {
  const query = redemptionCollection.where('userId', '==', userId);
  const { docs } = await (transaction ? transaction.get(query) : query.get());
  const redemptions = docs.map(doc => redemptionSchema.parse(doc.data()));
  return sortBy(redemptions, redemption => -redemption.createdAt);
}

function assertAvailable(perk: Perk, user: User, redemptions: Redemption[]): void {
  switch (getPerkAvailability(perk, user, redemptions)) {
    case 'limit_reached':
      throw new AppError('already-exists', 'You’ve already redeemed this perk.');
    case 'out_of_stock':
      throw new AppError('failed-precondition', OUT_OF_STOCK_MESSAGE);
    case 'unaffordable':
      throw new AppError(
        'failed-precondition',
        `You need ${formatCount(perk.cost - user.tokenBalance, 'more token')}.`,
      );
  }
}

/** The read phase of assigning a partner code. Call `consumeCode` in the write phase. */
async function prepareCodeAssignment(
  transaction: Transaction,
  perk: Perk,
  user: User,
  addressHash: string,
) {
  assertNotSuspended(user);
  const addressCounter = await readAddressCounter(transaction, addressHash, `perk:${perk.id}`);
  if (addressCounter.count >= perk.limitPerMember) {
    throw new AppError(
      'already-exists',
      'This perk has already been redeemed with your e-mail address. No tokens were spent.',
    );
  }
  const { docs } = await transaction.get(queryUnusedCodes(perk.id).limit(1));
  const [snapshot] = docs;
  if (!snapshot) {
    throw new AppError('failed-precondition', OUT_OF_STOCK_MESSAGE);
  }
  return {
    code: String(snapshot.get('code')),
    consumeCode(): void {
      transaction.update(snapshot.ref, { isUsed: true });
      addressCounter.writeCount(addressCounter.count + 1);
    },
  };
}

/** Debits the cost and assigns a code or unlocks a feature, in one transaction. */
export async function redeemPerk(
  userId: string,
  { perkId, requestId, expectedCost }: RedemptionRequest,
) {
  const id = deriveId(userId, perkId, requestId);
  const addressHash = await readAddressHash(userId);
  return runMemberTransaction(userId, async (transaction, user) => {
    const redemptions = await listRedemptions(userId, transaction);
    const previousRedemption = redemptions.find(redemption => redemption.id === id);
    if (previousRedemption) {
      return { ...user, redemption: previousRedemption };
    }
    const perk = await readPerk(perkId, transaction);
    if (!perk?.active) {
      throw new AppError('not-found', 'That perk is no longer offered.');
    }
    const { title, description, cost, stock } = perk;
    if (cost !== (expectedCost ?? cost)) {
      throw new AppError(
        'failed-precondition',
        `This perk now costs ${formatCount(cost, 'token')}. No tokens were spent.`,
      );
    }
    assertAvailable(perk, user, redemptions);
    const feature = perk.kind === 'feature' ? premiumFeatureSchema.parse(perkId) : null;
    const assignment = feature
      ? null
      : await prepareCodeAssignment(transaction, perk, user, addressHash);

    const code = assignment?.code ?? null;
    const createdAt = Timestamp.now();
    const document = { id, userId, perkId, title, description, cost, code, feature, createdAt };
    const unlockedFeatures = feature ? [...user.unlockedFeatures, feature] : user.unlockedFeatures;
    transaction.create(redemptionCollection.doc(id), document);
    transaction.update(getUserReference(userId), { unlockedFeatures });
    appendTokenEvent(transaction, user, { kind: 'redeem', amount: -cost, refId: id, title });
    assignment?.consumeCode();
    if (stock !== null) {
      transaction.update(perkCollection.doc(perkId), { stock: stock - 1 });
    }
    return {
      redemption: redemptionSchema.parse(document),
      tokenBalance: user.tokenBalance - cost,
      unlockedFeatures,
    };
  });
}
