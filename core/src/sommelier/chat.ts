import { z } from 'zod';
import { getDiscoverFeedContract } from '../advice/contracts';
import { pickRequestSchema } from '../advice/judgePick';
import { defineContract } from '../callable';
import { idSchema, timestampSchema } from '../primitives';
import { createTextSchema } from '../text';
import { wineSummarySchema, type WineSummary } from '../wine';

export const DAILY_MESSAGE_LIMIT = 30;
const MAX_MESSAGE_LENGTH = 2000;

export const questionTextSchema = createTextSchema(1, MAX_MESSAGE_LENGTH);

/** A link to a guide article or a style's page. */
const pageLinkSchema = z.object({
  kind: z.enum(['article', 'style']),
  id: z.string(),
  title: z.string(),
});
export type PageLink = z.infer<typeof pageLinkSchema>;

/** A wine that the sommelier picked also has the request that it answers. */
export const linkedWineSchema = wineSummarySchema.extend({ request: pickRequestSchema.optional() });
export type LinkedWine = z.infer<typeof linkedWineSchema>;

/** A text with the wines and pages that it links. */
const linkedTextSchema = z.object({
  text: z.string(),
  wines: z.array(linkedWineSchema).default([]),
  links: z.array(pageLinkSchema).default([]),
});
export type LinkedText = z.infer<typeof linkedTextSchema>;

export const replyChunkSchema = linkedTextSchema.extend({
  /** True if the earlier chunks turned out to be the model's reasoning. */
  isRestart: z.boolean().optional(),
});
export type ReplyChunk = z.infer<typeof replyChunkSchema>;

export const EMPTY_LINKED_TEXT: LinkedText = { text: '', wines: [], links: [] };

export function appendChunk(reply: LinkedText, chunk: ReplyChunk): LinkedText {
  const { text, wines, links } = chunk.isRestart ? EMPTY_LINKED_TEXT : reply;
  return {
    text: text + chunk.text,
    wines: [...wines, ...chunk.wines],
    links: [...links, ...chunk.links],
  };
}

/** A `chatMessages/{id}` document. In a question, `wines` holds the wine that was asked about. */
export const chatMessageSchema = linkedTextSchema.extend({
  id: idSchema,
  userId: idSchema,
  role: z.enum(['user', 'assistant']),
  /** False for a reply that was stopped or cut off. */
  isComplete: z.boolean().default(true),
  createdAt: timestampSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

const exchangeSchema = z.object({ question: chatMessageSchema, reply: chatMessageSchema });
export type Exchange = z.infer<typeof exchangeSchema>;

/** A reply has its question's `createdAt` and this id, so it sorts directly after the question. */
export function getReplyId(questionId: string): string {
  return `${questionId}-reply`;
}

interface QuestionFields extends Pick<ChatMessage, 'id' | 'userId' | 'text' | 'createdAt'> {
  topicWine: WineSummary | null;
}

/** Creates a question and its empty, incomplete reply. */
export function createExchange({
  id,
  userId,
  text,
  createdAt,
  topicWine,
}: QuestionFields): Exchange {
  const common = { userId, createdAt };
  const wines = topicWine ? [wineSummarySchema.parse(topicWine)] : [];
  return {
    question: { ...common, id, role: 'user', text, wines, links: [], isComplete: true },
    reply: {
      ...common,
      ...EMPTY_LINKED_TEXT,
      id: getReplyId(id),
      role: 'assistant',
      isComplete: false,
    },
  };
}

const chatQuotaSchema = z.object({ remainingCount: z.int(), resetAt: z.number() });
export type ChatQuota = z.infer<typeof chatQuotaSchema>;

/** Streams ReplyChunks. */
export const sommelierChatContract = defineContract(
  'sommelierChat',
  z.object({
    text: questionTextSchema,
    /** A retry with the same id costs no message. It returns the saved reply if that is complete. */
    questionId: z.uuid().nullish(),
    /** New for each call. `stopReply` takes it. */
    attemptId: z.uuid().nullish(),
    /** The wine of "Ask about this wine". */
    wineId: idSchema.nullish(),
    /** The device's copy of the member's taste. Without it, the server reads their ratings. */
    taste: getDiscoverFeedContract.request.nullish(),
  }),
  exchangeSchema.extend({ quota: chatQuotaSchema, newFact: z.string().nullable() }),
);
export type SommelierRequest = z.infer<typeof sommelierChatContract.request>;
export type SommelierResponse = z.infer<typeof sommelierChatContract.response>;

export const getSommelierStatusContract = defineContract(
  'getSommelierStatus',
  z.object({}),
  z.object({ quota: chatQuotaSchema, hasBottles: z.boolean() }),
);

/** The stopped `sommelierChat` call still returns, once it has saved its text or refunded its message. */
export const stopReplyContract = defineContract(
  'stopReply',
  z.object({ attemptId: z.uuid() }),
  z.object({}),
);

/** Deletes the member's messages. Remembered facts stay. */
export const clearChatContract = defineContract('clearChat', z.object({}), z.object({}));
