import { randomUUID } from 'node:crypto';
import type { User } from '@corklight/core/account';
import { AppError } from '@corklight/core/errors';
import {
  appendChunk,
  createExchange,
  EMPTY_LINKED_TEXT,
  type ReplyChunk,
  type SommelierRequest,
  type SommelierResponse,
} from '@corklight/core/sommelier/chat';
import compact from 'lodash/compact';
import noop from 'lodash/noop';
import type { ChatService } from '../services/chat';
import { saveExchange } from './chatMessages';
import { rememberFact } from './memories';
import { refundMessage, reserveMessage } from './messageQuota';
import { requestPlan } from './plan/requestPlan';
import { readCellarForPlan } from './readCellar';
import { readMemberContext } from './readMemberContext';
import { watchStopRequest } from './stopRequests';
import { streamAnswer } from './streamAnswer';

/** Leaves time within the function's timeout to save the reply and update the memory. */
const ANSWER_TIMEOUT_MS = 160_000;

interface Caller {
  user: User;
  sendChunk(chunk: ReplyChunk): Promise<void>;
  signal?: AbortSignal;
}

/** Forwards `chunks` and returns their sum. Rejects only if there is no text to keep. */
async function relayReply(chunks: AsyncIterable<ReplyChunk>, sendChunk: Caller['sendChunk']) {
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

export async function answerQuestion(
  chat: ChatService,
  request: SommelierRequest,
  caller: Caller,
): Promise<SommelierResponse> {
  const { text } = request;
  const createdAt = Date.now();
  const userId = caller.user.id;
  const id = request.questionId ?? randomUUID();
  // The context is read during the reservation. Its failure is handled where it is awaited.
  const pendingContext = readMemberContext(caller.user, request);
  pendingContext.catch(noop);
  const reservation = await reserveMessage(userId, id, text);
  const { quota, savedExchange } = reservation;
  if (savedExchange?.reply.isComplete) {
    return { ...savedExchange, quota, newFact: null };
  }

  async function generateReply() {
    const stopRequest = request.attemptId ? watchStopRequest(userId, request.attemptId) : null;
    const signal = AbortSignal.any(
      compact([caller.signal, stopRequest?.signal, AbortSignal.timeout(ANSWER_TIMEOUT_MS)]),
    );
    try {
      const { member, catalog } = await pendingContext;
      const plan = await requestPlan(chat, { question: text, member, signal });
      const cellar = await readCellarForPlan(userId, plan, member, catalog);
      const chunks = streamAnswer(chat, {
        question: text,
        plan,
        member: { ...member, cellar },
        catalog,
        signal,
      });
      const content = await relayReply(chunks, caller.sendChunk);
      return { topicWine: member.topicWine, fact: plan.fact, content };
    } catch (error) {
      await refundMessage(userId, reservation);
      throw error;
    } finally {
      stopRequest?.unsubscribe();
    }
  }

  const { topicWine, fact, content } = await generateReply();
  const { question, reply } = createExchange({ id, userId, text, topicWine, createdAt });
  const exchange = await saveExchange({ question, reply: { ...reply, ...content } });
  const newFact = fact && content.isComplete ? await rememberFact(userId, fact) : null;
  return { ...exchange, quota, newFact };
}
