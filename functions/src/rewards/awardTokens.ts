import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import { timestampSchema } from '@corklight/core/primitives';
import type { TokenAward, TokenReference } from '@corklight/core/rewards';
import { isPrivateWineId } from '@corklight/core/wine';
import { z } from 'zod';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { readPalateProfile } from '../platform/users';
import { reconcileTasting } from '../journal/reconcileTasting';
import { firestore, readDocument } from '../platform/database';
import { readWineTitle } from '../catalog/readWineTitle';
import { awardSchema, getAwardReference, prepareTokenChange } from '../tokens/ledger';

const scanTicketSchema = z.object({
  userId: z.string(),
  wineIds: z.array(z.string()),
  /** The name that the scan read. Null if it cannot be confirmed as a private wine. */
  privateWineTitle: z.string().nullable().default(null),
  expiresAt: timestampSchema,
});

/** The award document of `scanId` makes the ticket single-use. */
async function confirmScan(userId: string, scanId: string, wineId: string): Promise<void> {
  const [ticket, catalogTitle] = await Promise.all([
    readDocument(firestore.collection(COLLECTIONS.scanTickets).doc(scanId), scanTicketSchema),
    readWineTitle(wineId),
  ]);
  if (ticket?.userId !== userId || ticket.expiresAt <= Date.now()) {
    throw new AppError('not-found', 'That scan has expired. Scan the bottle again.');
  }
  const privateTitle = isPrivateWineId(wineId) ? ticket.privateWineTitle : null;
  if (!ticket.wineIds.includes(wineId) && privateTitle === null) {
    throw new AppError('invalid-argument', 'That wine wasn’t a result of this scan.');
  }
  await runMemberTransaction(userId, async (transaction, user) => {
    const title = catalogTitle ?? privateTitle ?? '';
    const record = { kind: 'scan', refId: scanId, title, isEarning: true } as const;
    const writeTokens = await prepareTokenChange(transaction, user, record);
    writeTokens();
  });
}

/** Returns the account's state and the record's unreported change, which it marks as reported. */
function reportAward(userId: string, { kind, refId }: TokenReference): Promise<TokenAward> {
  return runMemberTransaction(userId, async (transaction, user) => {
    const reference = getAwardReference(userId, kind, refId);
    const [award, palate] = await Promise.all([
      readDocument(reference, awardSchema, transaction),
      readPalateProfile(userId, transaction),
    ]);
    if (!award || award.unreportedAmount === null) {
      return { ...user, palate, amount: 0, isLimitReached: false };
    }
    transaction.update(reference, { unreportedAmount: null });
    const isLimitReached = award.earnedAmount === 0;
    return { ...user, palate, amount: award.unreportedAmount, isLimitReached };
  });
}

/** A review needs no reconciliation here: the transaction that writes it also writes its tokens. */
export async function awardTokens(userId: string, reference: TokenReference): Promise<TokenAward> {
  if (reference.kind === 'scan') {
    await confirmScan(userId, reference.refId, reference.wineId);
  } else if (reference.kind === 'tasting') {
    await reconcileTasting(userId, reference.refId);
  }
  return reportAward(userId, reference);
}
