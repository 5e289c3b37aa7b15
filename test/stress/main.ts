import '../support/environment';
import { once } from 'node:events';
import { parseArgs } from 'node:util';
import { MINUTE_MS } from '@corklight/core/primitives';
import { countBy, groupBy, mapValues, range, sortBy } from 'lodash';
import { z } from 'zod';
import { createShutdownSignal } from '../../dev/stack/processes';
import { createRuleBasedChatService } from '../../dev/stand_ins/ruleBasedChat';
import { getErrorMessage } from '../../scripts/runCommand';
import { replyWithService, startModelServer } from '../support/modelServer';
import { startTestStack } from '../support/stack';
import { runFarmingLoops } from './farming';
import { sendMalformedRequests } from './malformed/sendRequests';
import { runMember } from './members';
import { runOutages, type Services } from './outages';
import { findUndetectedCorruptions, recountDatabase } from './recount/recount';
import type { RequestLog } from './requestLog';
import { runConcurrently } from './runConcurrently';
import { createScenario, type Scenario } from './scenario';

const MAX_PRINTED_FAILURES = 30;
const MAX_MEMBER_COUNT = 2000;

const integerSchema = z.coerce.number().int();
const optionsSchema = z.object({
  seed: integerSchema.min(1).max(1_000_000).default(1),
  members: integerSchema.min(40).max(MAX_MEMBER_COUNT).default(200),
  /** The members that are active at the same time. */
  concurrency: integerSchema.min(1).max(200).default(20),
  malformed: integerSchema.min(100).max(10_000).default(1000),
  minutes: integerSchema.min(1).max(60).default(15),
});
type Options = z.infer<typeof optionsSchema>;

function readOptions(): Options {
  const options = mapValues(optionsSchema.shape, () => ({ type: 'string' as const }));
  const { data, error } = optionsSchema.safeParse(parseArgs({ options }).values);
  if (error) {
    throw new Error(z.prettifyError(error));
  }
  return data;
}

async function runMembers(scenario: Scenario, services: Services, options: Options) {
  let finishedCount = 0;
  await Promise.all([
    runOutages(scenario, services, () => finishedCount / options.members),
    runConcurrently(range(1, options.members + 1), options.concurrency, async memberNumber => {
      await runMember(scenario, memberNumber, options.seed * MAX_MEMBER_COUNT + memberNumber);
      finishedCount += 1;
    }),
  ]);
}

function printOutcomes({ outcomes }: RequestLog): void {
  const outcomesByName = { ...groupBy(sortBy(outcomes, 'name'), 'name'), total: outcomes };
  console.table(mapValues(outcomesByName, group => countBy(group, 'code')));
}

function assertNoFailures(failures: string[]): void {
  if (failures.length > 0) {
    const lines = failures.slice(0, MAX_PRINTED_FAILURES);
    throw new Error([...lines, `FAILED: ${failures.length} failures.`].join('\n'));
  }
}

async function runStressTest(services: Services, options: Options): Promise<void> {
  const scenario = await createScenario();
  const { log, writes } = scenario;
  console.log('Running the reward farming loops.');
  await runFarmingLoops(scenario, options.seed);
  console.log(
    `Seed ${options.seed}: ${options.members} members, ${options.concurrency} at a time.`,
  );
  await runMembers(scenario, services, options);
  console.log(`Sending ${options.malformed} malformed or oversized requests.`);
  await sendMalformedRequests(scenario, options.malformed, options.seed);
  printOutcomes(log);

  assertNoFailures([...(await recountDatabase(scenario)), ...log.violations]);
  console.log(`The recount agrees, and ${writes.fieldsByPath.size} acknowledged documents match.`);
  assertNoFailures(await findUndetectedCorruptions(writes));
  console.log('Each check of the recount detected a deliberate corruption.');
  console.log(`PASSED in ${Math.round(process.uptime())} s.`);
}

async function runOnNewStack(): Promise<void> {
  const options = readOptions();
  const controller = new AbortController();
  const timeoutError = new Error(`FAILED: the run exceeded --minutes ${options.minutes}.`);
  setTimeout(() => controller.abort(timeoutError), options.minutes * MINUTE_MS);
  const signal = AbortSignal.any([createShutdownSignal(), controller.signal]);
  const aborted = once(signal, 'abort');

  const modelServer = await startModelServer(replyWithService(createRuleBasedChatService(2)));
  Object.assign(process.env, modelServer.settings);
  const stack = await startTestStack({ signal });
  console.log(`Function logs: ${stack.logPath}`);
  await Promise.race([
    runStressTest({ stack, modelServer }, options).finally(stack.close),
    aborted,
  ]);
  signal.throwIfAborted();
}

// After an interruption, the exit ends the members. The emulators stop when their launcher exits.
runOnNewStack().then(
  () => process.exit(0),
  error => {
    console.error(getErrorMessage(error));
    process.exit(1);
  },
);
