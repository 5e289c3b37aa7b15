import { AppError } from '@corklight/core/errors';
import type { SavePerkRequest } from '@corklight/core/moderation';
import type { Perk } from '@corklight/core/rewards';
import type { Transaction } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import { firestore } from '../platform/database';
import { perkCollection, readPerk } from '../rewards/perks';
import { mergePerkChanges } from './mergePerkChanges';
import { logAction } from './moderationLog';
import { getCodeReference } from './partnerCodes';

async function filterNewCodes(transaction: Transaction, codes: string[]): Promise<string[]> {
  if (codes.length === 0) {
    return [];
  }
  const snapshots = await transaction.getAll(...codes.map(getCodeReference));
  return codes.filter((_code, index) => !snapshots[index]?.exists);
}

/** `moderatorId` is null for the operator. */
export function savePerk(request: SavePerkRequest, moderatorId: string | null = null) {
  const { perkId, codes } = request;
  return firestore.runTransaction(async transaction => {
    const storedPerk = await readPerk(perkId, transaction);
    const isFeature = storedPerk?.kind === 'feature';
    if (isFeature && codes.length > 0) {
      throw new AppError('invalid-argument', 'A premium feature doesn’t use codes.');
    }
    const fields = mergePerkChanges(storedPerk, request);
    const newCodes = await filterNewCodes(transaction, uniq(codes));
    const stock = (storedPerk?.stock ?? 0) + newCodes.length;
    const perk: Perk = isFeature
      ? { ...storedPerk, ...fields, limitPerMember: 1 }
      : { ...fields, id: perkId, kind: 'partner_code', stock };

    transaction.set(perkCollection.doc(perkId), perk);
    for (const code of newCodes) {
      transaction.create(getCodeReference(code), { perkId, code, isUsed: false });
    }
    logAction(transaction, { action: 'savePerk', moderatorId, subject: perk.title });
    return {
      perk,
      addedCodeCount: newCodes.length,
      duplicateCodeCount: codes.length - newCodes.length,
    };
  });
}
