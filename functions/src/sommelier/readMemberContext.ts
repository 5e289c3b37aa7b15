import type { User } from '@corklight/core/account';
import { createMemberModel } from '@corklight/core/advice/memberModel';
import { resolveTasteRequest } from '@corklight/core/advice/tasteRequest';
import type { SommelierRequest } from '@corklight/core/sommelier/chat';
import { createWineLookup, readMemberModel } from '../advice/readMemberModel';
import type { CatalogIndex } from '../catalog/catalogIndex';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { readRecentMessages } from './chatMessages';
import { listActiveWithdrawals } from './facts';
import type { MemberContext } from './memberContext';
import { readMemory } from './memories';

/** Returns null for a wine that no longer exists, or is another member's private wine. */
async function readTopicWine(userId: string, wineId: string, catalog: CatalogIndex) {
  const findWine = await createWineLookup(userId, catalog, [{ wineId }]);
  return findWine(wineId) ?? null;
}

/** Reads everything but the cellar. */
export async function readMemberContext(
  { id: userId, tier }: User,
  { wineId, questionId, taste }: Omit<SommelierRequest, 'text'>,
): Promise<{ member: MemberContext; catalog: CatalogIndex }> {
  const catalog = await getCatalogIndex();
  const [model, memory, history, topicWine] = await Promise.all([
    taste
      ? createMemberModel(resolveTasteRequest(taste, catalog.getWine))
      : readMemberModel(userId, catalog),
    readMemory(userId),
    readRecentMessages(userId, questionId),
    wineId ? readTopicWine(userId, wineId, catalog) : null,
  ]);
  const withdrawnFacts = listActiveWithdrawals(memory, history);
  return {
    member: { tier, model, facts: memory.facts, withdrawnFacts, history, cellar: null, topicWine },
    catalog,
  };
}
