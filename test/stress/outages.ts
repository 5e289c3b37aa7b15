import { setTimeout as sleep } from 'node:timers/promises';
import type { Stack } from '../../dev/stack/startStack';
import type { ModelServer } from '../support/modelServer';
import { waitUntil } from '../support/waitUntil';
import type { Scenario } from './scenario';

const MIN_OUTAGE_MS = 3000;
/** An outage lasts until this many requests have failed, so that a slow machine also tests it. */
const MIN_FAILURE_COUNT = 5;

interface Outage {
  name: string;
  /** The share of finished members at which it begins. */
  startProgress: number;
  expectedCode: 'offline' | 'unavailable';
  /** Whether requests may get no response while it lasts. */
  closesConnections?: boolean;
  begin(): unknown;
  end(): unknown;
}

export interface Services {
  stack: Stack;
  modelServer: ModelServer;
}

function listOutages({ network }: Scenario, { stack, modelServer }: Services): Outage[] {
  return [
    {
      name: 'Mail server stopped',
      startProgress: 0.1,
      expectedCode: 'unavailable',
      begin: stack.stopMailServer,
      end: stack.startMailServer,
    },
    {
      name: 'Model server stopped',
      startProgress: 0.25,
      expectedCode: 'unavailable',
      begin: modelServer.close,
      end: modelServer.reopen,
    },
    {
      name: 'Functions stopped',
      startProgress: 0.4,
      expectedCode: 'unavailable',
      closesConnections: true,
      begin: stack.stopFunctions,
      end: stack.startFunctions,
    },
    {
      name: 'Responses dropped',
      startProgress: 0.65,
      expectedCode: 'offline',
      closesConnections: true,
      begin: () => (network.isDroppingResponses = true),
      end: () => (network.isDroppingResponses = false),
    },
  ];
}

/** Causes each outage in turn. `getFinishedShare` returns the share of finished members, from 0 to 1. */
export async function runOutages(
  scenario: Scenario,
  services: Services,
  getFinishedShare: () => number,
): Promise<void> {
  const { log } = scenario;
  for (const outage of listOutages(scenario, services)) {
    const { name, startProgress, expectedCode } = outage;
    await waitUntil(() => getFinishedShare() >= startProgress, Infinity);
    const initialFailureCount = log.countOutcomes(expectedCode);
    const countFailures = () => log.countOutcomes(expectedCode) - initialFailureCount;

    if (outage.closesConnections) {
      log.offlineAllowedUntil = Infinity;
    }
    await outage.begin();
    await sleep(MIN_OUTAGE_MS);
    await waitUntil(
      () => countFailures() >= MIN_FAILURE_COUNT || getFinishedShare() === 1,
      Infinity,
    );
    await outage.end();
    log.offlineAllowedUntil = Math.min(log.offlineAllowedUntil, performance.now());

    console.log(`${name}: ${countFailures()} requests failed as ${expectedCode}.`);
    if (countFailures() === 0) {
      log.violations.push(`${name}: no request failed, so the outage was not tested.`);
    }
  }
}
