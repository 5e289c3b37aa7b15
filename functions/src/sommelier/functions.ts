import {
  clearChatContract,
  getSommelierStatusContract,
  sommelierChatContract,
  stopReplyContract,
} from '@corklight/core/sommelier/chat';
import { forgetFactsContract } from '@corklight/core/sommelier/memory';
import { createCallable } from '../platform/callable';
import { readQuota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';
import { MODEL_SECRETS } from '../services/modelServerChat';
import type { Services } from '../services/services';
import { answerQuestion } from './answerQuestion';
import { deleteMessages } from './chatMessages';
import { withdrawFacts } from './facts';
import { updateMemory } from './memories';
import { CHAT_QUOTA } from './messageQuota';
import { hasBottlesInStock } from './readCellar';
import { requestStop } from './stopRequests';

export function createSommelierFunctions({ chat }: Services) {
  const options = { access: 'member', runtime: RUNTIMES.standard } as const;
  return {
    sommelierChat: createCallable(
      sommelierChatContract,
      { access: 'member', runtime: RUNTIMES.model, secrets: MODEL_SECRETS },
      (request, caller) => answerQuestion(chat, request, caller),
    ),

    getSommelierStatus: createCallable(
      getSommelierStatusContract,
      options,
      async (_request, { user }) => {
        const [quota, hasBottles] = await Promise.all([
          readQuota(CHAT_QUOTA, { userId: user.id }),
          hasBottlesInStock(user.id),
        ]);
        return { quota, hasBottles };
      },
    ),

    stopReply: createCallable(stopReplyContract, options, async ({ attemptId }, { user }) => {
      await requestStop(user.id, attemptId);
      return {};
    }),

    clearChat: createCallable(clearChatContract, options, async (_request, { user }) => {
      await deleteMessages(user.id);
      await updateMemory(user.id, () => ({ withdrawnFacts: [] }));
      return {};
    }),

    forgetFacts: createCallable(forgetFactsContract, options, ({ facts }, { user }) =>
      updateMemory(user.id, memory => withdrawFacts(memory, facts, Date.now())),
    ),
  };
}
