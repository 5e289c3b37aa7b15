import { getSommelierStatusContract, sommelierChatContract } from '@corklight/core/sommelier/chat';
import { forgetFactsContract } from '@corklight/core/sommelier/memory';
import difference from 'lodash/difference';
import { createCallable } from '../platform/callable';
import { readQuota } from '../platform/quotas';
import { RUNTIMES } from '../platform/runtime';
import { MODEL_SECRETS } from '../services/modelServerChat';
import type { Services } from '../services/services';
import { answerQuestion, CHAT_QUOTA } from './answerQuestion';
import { updateFacts } from './memories';
import { hasBottlesInStock } from './readMemberContext';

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

    forgetFacts: createCallable(forgetFactsContract, options, async (request, { user }) => ({
      facts: await updateFacts(user.id, facts => difference(facts, request.facts)),
    })),
  };
}
