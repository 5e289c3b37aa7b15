import { AppError } from '@corklight/core/errors';
import type { CodeSelection } from '@corklight/core/moderation';
import type { Perk } from '@corklight/core/rewards';
import { formatCount } from '@corklight/core/text';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import uniq from 'lodash/uniq';
import { z } from 'zod';
import { firestore } from '../platform/database';
import { deriveId } from '../platform/deriveId';
import { readPage } from '../platform/readPage';
import {
  partnerCodeCollection,
  perkCollection,
  queryUnusedCodes,
  readPerk,
} from '../rewards/perks';
import { logAction } from './moderationLog';

const CODE_PAGE_SIZE = 100;

const listedCodeSchema = z.object({ id: z.string(), code: z.string() });

/** The id depends on the code alone, and used codes are kept, so no code can be stocked twice. */
export function getCodeReference(code: string) {
  return partnerCodeCollection.doc(deriveId(code));
}

export async function listPartnerCodes(perkId: string, cursor?: string | null) {
  const query = queryUnusedCodes(perkId)
    .orderBy('code')
    .startAfter(cursor ?? '');
  const { items, nextCursor } = await readPage(query, listedCodeSchema, CODE_PAGE_SIZE);
  return { items, nextCursor: nextCursor?.code ?? null };
}

async function requirePartnerPerk(transaction: Transaction, perkId: string): Promise<Perk> {
  const perk = await readPerk(perkId, transaction);
  if (perk?.kind !== 'partner_code') {
    throw new AppError('not-found', 'That partner perk doesn’t exist.');
  }
  return perk;
}

/** Returns the references of those selected codes that are still in the perk's stock. */
async function readStockedCodes(transaction: Transaction, { perkId, codes }: CodeSelection) {
  const snapshots = await transaction.getAll(...uniq(codes).map(getCodeReference));
  return snapshots
    .filter(snapshot => snapshot.get('perkId') === perkId && snapshot.get('isUsed') === false)
    .map(snapshot => snapshot.ref);
}

function adjustStock(transaction: Transaction, perk: Perk, delta: number): void {
  transaction.update(perkCollection.doc(perk.id), { stock: FieldValue.increment(delta) });
}

export function removePartnerCodes(selection: CodeSelection, moderatorId: string) {
  return firestore.runTransaction(async transaction => {
    const perk = await requirePartnerPerk(transaction, selection.perkId);
    const references = await readStockedCodes(transaction, selection);
    const codeCount = references.length;
    if (codeCount > 0) {
      references.forEach(reference => transaction.delete(reference));
      adjustStock(transaction, perk, -codeCount);
      const subject = `${formatCount(codeCount, 'code')} from ${perk.title}`;
      logAction(transaction, { action: 'removeCodes', moderatorId, subject });
    }
    return { codeCount };
  });
}

export function movePartnerCodes(
  selection: CodeSelection,
  targetPerkId: string,
  moderatorId: string,
) {
  return firestore.runTransaction(async transaction => {
    const source = await requirePartnerPerk(transaction, selection.perkId);
    const target = await requirePartnerPerk(transaction, targetPerkId);
    const references = await readStockedCodes(transaction, selection);
    const codeCount = references.length;
    if (codeCount > 0) {
      references.forEach(reference => transaction.update(reference, { perkId: targetPerkId }));
      adjustStock(transaction, source, -codeCount);
      adjustStock(transaction, target, codeCount);
      const subject = `${formatCount(codeCount, 'code')} from ${source.title} to ${target.title}`;
      logAction(transaction, { action: 'moveCodes', moderatorId, subject });
    }
    return { codeCount };
  });
}
