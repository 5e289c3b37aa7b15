import {
  appendChunk,
  chatMessageSchema,
  createExchange,
  type ChatMessage,
  type Exchange,
  type LinkedText,
} from '@corklight/core/sommelier/chat';
import type { WineSummary } from '@corklight/core/wine';
import type { InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useRef, useState } from 'react';
import { askSommelier } from '../api/sommelier';
import { getDevice } from '../device/deviceRegistry';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { useHistory } from './useHistory';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { getStatusQueryOptions } from './useSommelierStatus';

export interface Question {
  text: string;
  topicWine: WineSummary | null;
}

/** The latest request. `failed` means that no reply text arrived; `error` is null after a stop. */
type RequestState =
  | { status: 'streaming'; exchange: Exchange }
  | { status: 'answered'; exchange: Exchange; newFact: string | null }
  | { status: 'failed'; exchange: Exchange; error: unknown };

/** Prepends to the first page, which saves refetching every loaded page after each reply. */
async function cacheExchange({ question, reply }: Exchange): Promise<void> {
  const queryKey = createQueryKey('chatMessages', question.userId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<{ items: ChatMessage[] }>>(queryKey, data => {
    if (!data) {
      return undefined;
    }
    const [firstPage, ...otherPages] = data.pages;
    const items = uniqBy([reply, question, ...firstPage.items], 'id');
    return { ...data, pages: [{ ...firstPage, items }, ...otherPages] };
  });
}

async function streamExchange(
  initialExchange: Exchange,
  signal: AbortSignal,
  onProgress: (state: RequestState) => void,
): Promise<RequestState> {
  const { question } = initialExchange;
  let exchange = initialExchange;
  function handleChunk(chunk: LinkedText): void {
    exchange = { question, reply: { ...exchange.reply, ...appendChunk(exchange.reply, chunk) } };
    onProgress({ status: 'streaming', exchange });
  }

  onProgress({ status: 'streaming', exchange });
  const { queryKey } = getStatusQueryOptions(question.userId);
  try {
    const request = { text: question.text, questionId: question.id, wineId: question.wines[0]?.id };
    const { quota, newFact, ...savedExchange } = await askSommelier(request, handleChunk, signal);
    queryClient.setQueryData(queryKey, status => status && { ...status, quota });
    return { status: 'answered', exchange: savedExchange, newFact };
  } catch (error) {
    void queryClient.invalidateQueries({ queryKey });
    return exchange.reply.text === ''
      ? { status: 'failed', exchange, error: signal.aborted ? null : error }
      : { status: 'answered', exchange, newFact: null };
  }
}

export function useSommelierChat(userId: string) {
  const history = useHistory('chatMessages', chatMessageSchema, userId);
  const [request, setRequest] = useState<RequestState | null>(null);
  const controllerRef = useRef<AbortController | null>(null);
  useRefetchOnFocus('chatMessages');
  useEffect(() => () => controllerRef.current?.abort(), []);

  // The query publishes the cached exchange a tick after `request` leaves the streaming state.
  const savedMessages = history.data ?? [];
  const isStreaming = request?.status === 'streaming';
  const isUnpublished =
    request?.status === 'answered' &&
    !savedMessages.some(({ id }) => id === request.exchange.reply.id);
  const localMessages =
    isStreaming || isUnpublished ? [request.exchange.reply, request.exchange.question] : [];
  const messages = uniqBy([...localMessages, ...savedMessages], 'id');

  /** A retry keeps its id, so a reply that the server saved but the phone missed costs nothing more. */
  function getQuestionId({ text, topicWine }: Question): string {
    const [reply, question] =
      request?.status === 'failed' ? [request.exchange.reply, request.exchange.question] : messages;
    const isRetry =
      reply?.isComplete === false &&
      question.text === text &&
      question.wines[0]?.id === topicWine?.id;
    return isRetry ? question.id : getDevice().createUuid();
  }

  /** Resolves to false if no reply text arrived. */
  async function sendQuestion(question: Question): Promise<boolean> {
    const controller = new AbortController();
    controllerRef.current = controller;
    const exchange = createExchange({
      ...question,
      id: getQuestionId(question),
      userId,
      createdAt: Date.now(),
    });
    const result = await streamExchange(exchange, controller.signal, setRequest);
    if (result.status === 'answered') {
      await cacheExchange(result.exchange);
    }
    setRequest(result);
    return result.status === 'answered';
  }

  return {
    history,
    /** Newest first. */
    messages,
    isStreaming,
    error: request?.status === 'failed' ? request.error : null,
    lastAnswer: request?.status === 'answered' ? request : null,
    sendQuestion,
    stopReply: () => controllerRef.current?.abort(),
  };
}

export type ChatController = ReturnType<typeof useSommelierChat>;
