import { inspect } from 'node:util';
import { AppError, type ErrorCode } from '@corklight/core/errors';
import { z } from 'zod';
import { createMember } from '../../support/members';
import { BOLD_RED_PALATE } from '../../support/palates';
import { createAppClient, signInWithoutCode } from '../appClient';
import { createRandom } from '../random';
import type { RequestLog } from '../requestLog';
import { runConcurrently } from '../runConcurrently';
import type { Scenario } from '../scenario';
import { listContracts } from './contracts';
import { createBadFileRequests, generateMutations, type CallableRequest } from './generateRequests';
import { createValidRequests } from './validRequests';

const CONCURRENCY = 4;
const REFUSAL_CODES: ErrorCode[] = ['invalid-argument', 'resource-exhausted'];

/**
 * Sends `malformedCount` requests that must be refused. The mutations that a contract accepts are
 * sent as well: they may succeed, but must not fail as `internal`.
 */
export async function sendMalformedRequests(
  scenario: Scenario,
  malformedCount: number,
  seed: number,
): Promise<void> {
  // A moderator passes every authorization check, so that each request reaches the validation.
  const sender = await createMember({ role: 'moderator', palate: BOLD_RED_PALATE });
  const validRequests = await createValidRequests(scenario, sender);
  const mutations = generateMutations(listContracts(), validRequests, createRandom(seed));
  const malformedRequests = await createBadFileRequests(scenario.labelImage);
  const edgeCaseRequests: CallableRequest[] = [];
  while (malformedRequests.length < malformedCount) {
    const request = mutations.next().value;
    if (!request.isValid) {
      malformedRequests.push(request);
    } else if (request.name !== 'deleteAccount') {
      edgeCaseRequests.push(request);
    }
  }

  const client = createAppClient(fetch);
  await signInWithoutCode(client, sender.uid);
  const { log } = scenario;
  function sendRequest({ name, data }: CallableRequest) {
    return client.callFunction({ name, request: z.unknown(), response: z.unknown() }, data);
  }

  await runConcurrently(malformedRequests, CONCURRENCY, async request => {
    const outcome = await log.sendOnce('malformed request', () => sendRequest(request));
    if (!(outcome instanceof AppError && REFUSAL_CODES.includes(outcome.code))) {
      reportUnexpectedOutcome(log, request, outcome);
    }
  });
  await runConcurrently(edgeCaseRequests, CONCURRENCY, async request => {
    const outcome = await log.sendOnce('edge case request', () => sendRequest(request));
    if (outcome instanceof AppError && ['internal', 'offline'].includes(outcome.code)) {
      reportUnexpectedOutcome(log, request, outcome);
    }
  });
}

function reportUnexpectedOutcome(log: RequestLog, request: CallableRequest, outcome: unknown) {
  const data = inspect(request.data, { maxStringLength: 40, maxArrayLength: 3, compact: true });
  const result = outcome instanceof AppError ? `failed as ${outcome.code}` : 'was accepted';
  log.violations.push(`${request.name}(${data}) ${result}.`);
}
