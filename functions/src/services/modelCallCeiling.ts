import { AppError, hasErrorCode } from '@corklight/core/errors';
import { DAY_MS } from '@corklight/core/primitives';
import range from 'lodash/range';
import shuffle from 'lodash/shuffle';
import { z } from 'zod';
import { logError } from '../platform/callable';
import { consumeQuota } from '../platform/quotas';
import { parseSetting } from '../platform/settings';
import type { ChatService } from './chat';

const DEFAULT_DAILY_CALL_LIMIT = 20_000;
/** Each shard is a counter with its own share of the limit, so that no document takes every write. */
const SHARD_COUNT = 20;
const LIMIT_MESSAGE =
  'The sommelier has had all the questions it can take today, from everyone. The wine guide is still open.';

const limitSchema = z.coerce.number().int().min(0).default(DEFAULT_DAILY_CALL_LIMIT);

/** Returns false if the shard's share of `dailyLimit` is used up. */
async function consumeShard(name: string, shardIndex: number, dailyLimit: number) {
  const limit = Math.floor((dailyLimit + shardIndex) / SHARD_COUNT);
  try {
    await consumeQuota(
      { name, limit, windowMs: DAY_MS, message: LIMIT_MESSAGE },
      { key: String(shardIndex) },
    );
    return true;
  } catch (error) {
    if (hasErrorCode(error, 'resource-exhausted')) {
      return false;
    }
    throw error;
  }
}

/** Limits the whole project's calls of `chat` in a UTC day to the MODEL_DAILY_CALL_LIMIT setting. */
export function applyCallCeiling(chat: ChatService, counterName = 'modelCalls'): ChatService {
  /** This instance does not read a full shard again before its reset. */
  const resetTimesByFullShard = new Map<number, number>();

  async function consumeCall(): Promise<void> {
    const dailyLimit = parseSetting('MODEL_DAILY_CALL_LIMIT', limitSchema);
    const resetAt = (Math.floor(Date.now() / DAY_MS) + 1) * DAY_MS;
    const openShards = range(SHARD_COUNT).filter(
      shardIndex => resetTimesByFullShard.get(shardIndex) !== resetAt,
    );
    for (const shardIndex of shuffle(openShards)) {
      if (await consumeShard(counterName, shardIndex, dailyLimit)) {
        return;
      }
      resetTimesByFullShard.set(shardIndex, resetAt);
    }
    const error = new AppError('resource-exhausted', LIMIT_MESSAGE, resetAt);
    if (openShards.length > 0) {
      logError(`Model calls reached MODEL_DAILY_CALL_LIMIT (${dailyLimit}).`, error);
    }
    throw error;
  }

  return {
    async *streamReply(request) {
      await consumeCall();
      yield* chat.streamReply(request);
    },
  };
}
