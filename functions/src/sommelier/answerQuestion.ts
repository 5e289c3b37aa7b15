import { randomUUID } from 'node:crypto';
import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import {
  appendChunk,
  createExchange,
  DAILY_MESSAGE_LIMIT,
  EMPTY_LINKED_TEXT,
  type LinkedText,
  type SommelierRequest,
  type SommelierResponse,
} from '@corklight/core/sommelier/chat';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import { runMemberTransaction } from '../platform/runMemberTransaction';
import {
  assertQuotaAvailable,
  incrementQuota,
  readQuota,
  refundQuota,
  type Quota,
} from '../platform/quotas';
import type { ChatService } from '../services/chat';
import { readCompleteExchange, saveExchange } from './chatMessages';
import { rememberFact } from './memories';
import { readMemberContext } from './readMemberContext';
import { streamAnswer } from './streamAnswer';

export const CHAT_QUOTA: Quota = {
  name: 'sommelierChat',
  limit: DAILY_MESSAGE_LIMIT,
  windowMs: DAY_MS,
  message: `You’ve used today’s ${DAILY_MESSAGE_LIMIT} messages.`,
};

/** A disconnect before the first chunk still loads the model server, so its refunds are limited. */
export const EARLY_DISCONNECT_QUOTA: Quota = { ...CHAT_QUOTA, name: 'sommelierEarlyDisconnect' };

/** Leaves time within the function's timeout to save the reply and update the memory. */
const REPLY_TIMEOUT_MS = 140_000;

interface Caller {
  user: User;
  sendChunk(chunk: LinkedText): Promise<void>;
  signal?: AbortSignal;
}

/** Consumes one message of the quota, unless `questionId` already has a complete reply. */
function reserveMessage(userId: string, questionId: string) {
  return runMemberTransaction(userId, async transaction => {
    const [quota, savedExchange] = await Promise.all([
      readQuota(CHAT_QUOTA, { userId }, transaction),
      readCompleteExchange(transaction, userId, questionId),
    ]);
    if (savedExchange) {
      return { quota, savedExchange };
    }
    assertQuotaAvailable(quota);
    incrementQuota(transaction, quota);
    return { quota: { ...quota, remainingCount: quota.remainingCount - 1 }, savedExchange };
  });
}

/** Forwards `chunks` and returns their sum. Rejects only if there is no text to keep. */
async function relayReply(chunks: AsyncIterable<LinkedText>, sendChunk: Caller['sendChunk']) {
  let reply = EMPTY_LINKED_TEXT;
  try {
    for await (const chunk of chunks) {
      reply = appendChunk(reply, chunk);
      await sendChunk(chunk);
    }
    if (reply.text.trim() === '') {
      throw new AppError('unavailable', 'The sommelier had no answer. Please try again.');
    }
    return { ...reply, isComplete: true };
  } catch (error) {
    if (reply.text.trim() === '') {
      throw error;
    }
    return { ...reply, isComplete: false };
  }
}

/** Throws once EARLY_DISCONNECT_QUOTA is exhausted. */
function countEarlyDisconnect(userId: string): Promise<void> {
  return runMemberTransaction(userId, async transaction => {
    const quota = await readQuota(EARLY_DISCONNECT_QUOTA, { userId }, transaction);
    assertQuotaAvailable(quota);
    incrementQuota(transaction, quota);
  });
}

async function generateReply(
  chat: ChatService,
  question: string,
  pendingContext: ReturnType<typeof readMemberContext>,
  caller: Caller,
) {
  const { member, catalog } = await pendingContext;
  const signal = AbortSignal.any(compact([caller.signal, AbortSignal.timeout(REPLY_TIMEOUT_MS)]));
  const chunks = streamAnswer(chat, { question, member, catalog, signal });
  return { member, content: await relayReply(chunks, caller.sendChunk) };
}

export async function answerQuestion(
  chat: ChatService,
  request: SommelierRequest,
  caller: Caller,
): Promise<SommelierResponse> {
  const { text } = request;
  const createdAt = Date.now();
  const userId = caller.user.id;
  const id = request.questionId ?? randomUUID();
  // The context is read during the reservation. If it fails, generateReply rejects and the quota is refunded.
  const pendingContext = readMemberContext(caller.user, request);
  pendingContext.catch(noop);
  const { quota, savedExchange } = await reserveMessage(userId, id);
  if (savedExchange) {
    return { ...savedExchange, quota, newFact: null };
  }

  const { member, content } = await generateReply(chat, text, pendingContext, caller).catch(
    async error => {
      if (caller.signal?.aborted) {
        await countEarlyDisconnect(userId);
      }
      await refundQuota(quota);
      throw error;
    },
  );
  const { question, reply } = createExchange({
    id,
    userId,
    text,
    topicWine: member.topicWine,
    createdAt,
  });
  const exchange = await saveExchange({ question, reply: { ...reply, ...content } });
  const newFact = content.isComplete
    ? await rememberFact(chat, userId, { facts: member.facts, message: text })
    : null;
  return { ...exchange, quota, newFact };
}
