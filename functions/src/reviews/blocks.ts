import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { BlockedAuthor } from '@corklight/core/reviews';
import compact from 'lodash/compact';
import sortBy from 'lodash/sortBy';
import { z } from 'zod';
import { readPublicNames } from '../accounts/publicNames';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import { readActiveUser } from '../platform/users';
import { firestore, readDocument } from '../platform/database';
import { deriveId } from '../platform/deriveId';
import { requireReview } from './reviewDocuments';

export const blockCollection = firestore.collection(COLLECTIONS.blocks);

const blockSchema = z.object({ id: z.string(), userId: z.string(), blockedUserId: z.string() });

export async function readBlocks(userId: string) {
  const { docs } = await blockCollection.where('userId', '==', userId).get();
  return docs.map(doc => blockSchema.parse(doc.data()));
}

export function blockAuthor(userId: string, reviewId: string): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const { userId: blockedUserId } = await requireReview(reviewId, transaction);
    if (blockedUserId === userId) {
      throw new AppError('invalid-argument', 'You can’t block yourself.');
    }
    if (!blockedUserId || !(await readActiveUser(blockedUserId, transaction))) {
      throw new AppError('not-found', 'That author is no longer a member.');
    }
    const id = deriveId(userId, blockedUserId);
    transaction.set(blockCollection.doc(id), { id, userId, blockedUserId });
  });
}

export async function unblockAuthor(userId: string, blockId: string): Promise<void> {
  const reference = blockCollection.doc(blockId);
  const block = await readDocument(reference, blockSchema);
  if (block?.userId === userId) {
    await reference.delete();
  }
}

export async function listBlockedAuthors(userId: string): Promise<BlockedAuthor[]> {
  const blocks = await readBlocks(userId);
  const names = await readPublicNames(blocks.map(block => block.blockedUserId));
  const authors = blocks.map(({ id, blockedUserId }) => {
    const authorName = names.get(blockedUserId);
    return authorName && { id, authorName };
  });
  return sortBy(compact(authors), author => author.authorName.toLowerCase());
}
