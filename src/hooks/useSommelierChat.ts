import type { TasteRequest } from '@corklight/core/advice/contracts';
import { createTasteRequest } from '@corklight/core/advice/tasteRequest';
import {
  appendChunk,
  chatMessageSchema,
  createExchange,
  type ChatMessage,
  type Exchange,
  type ReplyChunk,
} from '@corklight/core/sommelier/chat';
import type { WineSummary } from '@corklight/core/wine';
import { useMutation, type InfiniteData } from '@tanstack/react-query';
import uniqBy from 'lodash/uniqBy';
import { useEffect, useRef, useState } from 'react';
import { askSommelier, clearChat } from '../api/sommelier';
import { getDevice } from '../device/deviceRegistry';
import { queryClient } from '../stores/queryCache';
import { createQueryKey } from '../stores/queryKeys';
import { showErrorToast } from '../stores/toast';
import { useHistory } from './useHistory';
import { useIsHistoryDownloaded } from './useMemberHistory';
import { useRefetchOnFocus } from './useRefetchOnFocus';
import { getStatusQueryOptions } from './useSommelierStatus';
import { useMemberModel } from './useVerdict';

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

async function clearCachedMessages(userId: string): Promise<void> {
  const queryKey = createQueryKey('chatMessages', userId);
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData<InfiniteData<unknown>>(
    queryKey,
    data =>
      data && { pages: [{ items: [], nextCursor: null }], pageParams: data.pageParams.slice(0, 1) },
  );
}

interface Attempt {
  /** Resolves at once after a stop, with the text that had arrived. */
  result: Promise<RequestState>;
  /** Resolves once the server has saved the reply or refunded its message. */
  settlement: Promise<unknown>;
  stop(): void;
}

function startAttempt(
  initialExchange: Exchange,
  taste: TasteRequest | null,
  previousAttempt: Attempt | null,
  onProgress: (state: RequestState) => void,
): Attempt {
  const { question } = initialExchange;
  const stopController = new AbortController();
  const { signal } = stopController;
  let exchange = initialExchange;

  function handleChunk(chunk: ReplyChunk): void {
    if (!signal.aborted) {
      exchange = { question, reply: { ...exchange.reply, ...appendChunk(exchange.reply, chunk) } };
      onProgress({ status: 'streaming', exchange });
    }
  }

  function getInterruptedState(error: unknown): RequestState {
    return exchange.reply.text === ''
      ? { status: 'failed', exchange, error }
      : { status: 'answered', exchange, newFact: null };
  }

  async function sendRequest(): Promise<RequestState> {
    // A retry is free only once the server has saved the attempt that it replaces.
    await previousAttempt?.settlement;
    if (signal.aborted) {
      return getInterruptedState(null);
    }
    const { queryKey } = getStatusQueryOptions(question.userId);
    const request = {
      text: question.text,
      questionId: question.id,
      attemptId: getDevice().createUuid(),
      wineId: question.wines[0]?.id,
      taste,
    };
    try {
      const { quota, newFact, ...savedExchange } = await askSommelier(request, handleChunk, signal);
      queryClient.setQueryData(queryKey, status => status && { ...status, quota });
      return { status: 'answered', exchange: savedExchange, newFact };
    } catch (error) {
      void queryClient.invalidateQueries({ queryKey });
      return getInterruptedState(error);
    }
  }

  onProgress({ status: 'streaming', exchange });
  const stoppedState = new Promise<RequestState>(resolve =>
    signal.addEventListener('abort', () => resolve(getInterruptedState(null))),
  );
  const settlement = sendRequest();
  return {
    result: Promise.race([stoppedState, settlement]),
    settlement,
    stop: () => stopController.abort(),
  };
}

export function useSommelierChat(userId: string) {
  const history = useHistory('chatMessages', chatMessageSchema, userId);
  const model = useMemberModel();
  const isHistoryDownloaded = useIsHistoryDownloaded();
  const [request, setRequest] = useState<RequestState | null>(null);
  const attemptRef = useRef<Attempt | null>(null);
  useRefetchOnFocus('chatMessages');
  useEffect(() => () => attemptRef.current?.stop(), []);
  const clearing = useMutation({
    async mutationFn() {
      await attemptRef.current?.settlement;
      await clearChat();
      await clearCachedMessages(userId);
    },
    onSuccess: () => setRequest(null),
    onError: showErrorToast,
  });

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
    const exchange = createExchange({
      ...question,
      id: getQuestionId(question),
      userId,
      createdAt: Date.now(),
    });
    // Without `taste`, the server reads the stored ratings.
    const taste = isHistoryDownloaded ? createTasteRequest(model) : null;
    attemptRef.current = startAttempt(exchange, taste, attemptRef.current, setRequest);
    const result = await attemptRef.current.result;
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
    isBusy: isStreaming || clearing.isPending,
    error: request?.status === 'failed' ? request.error : null,
    lastAnswer: request?.status === 'answered' ? request : null,
    sendQuestion,
    stopReply: () => attemptRef.current?.stop(),
    clearMessages: () => clearing.mutate(),
  };
}

export type ChatController = ReturnType<typeof useSommelierChat>;
