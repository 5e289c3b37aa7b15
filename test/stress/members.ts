import times from 'lodash/times';
import { setModeratorRole } from '../../functions/src/moderation/setModeratorRole';
import { getErrorMessage } from '../../scripts/runCommand';
import { createClientAddress } from '../support/callFunction';
import { createEmailAddress } from '../support/members';
import { completeSignUp, deleteAccount, signInByEmail } from './actions/accountActions';
import * as cellar from './actions/cellarActions';
import * as discovery from './actions/discoveryActions';
import * as reviews from './actions/reviewActions';
import { openTastingFlights, redeemPerks } from './actions/rewardActions';
import type { Action, Session } from './actions/session';
import { createAppClient } from './appClient';
import { createRandom, type Random } from './random';
import type { Scenario } from './scenario';

const ACTIONS_PER_MEMBER = 6;
const MODERATOR_INTERVAL = 10;
const DELETION_INTERVAL = 8;

const ACTION_WEIGHTS: [Action, number][] = [
  [discovery.browseCatalog, 12],
  [discovery.requestAdvice, 4],
  [discovery.saveFavorite, 4],
  [discovery.scanBarcode, 8],
  [discovery.scanLabel, 2],
  [discovery.scanWineList, 1],
  [discovery.askSommelier, 8],
  [cellar.addBottle, 6],
  [cellar.drinkBottle, 6],
  [cellar.moveBottleToNewCollection, 3],
  [cellar.logTasting, 14],
  [cellar.editTasting, 3],
  [cellar.deleteTasting, 4],
  [cellar.importJournal, 1],
  [reviews.postReview, 14],
  [reviews.editReview, 4],
  [reviews.deleteReview, 4],
  [reviews.reportAndBlockAuthor, 4],
  [redeemPerks, 6],
  [openTastingFlights, 2],
];
const WEIGHTED_ACTIONS = ACTION_WEIGHTS.flatMap(([action, weight]) => times(weight, () => action));

/** Each device has its own client address. On a faulty network it loses a third of its responses. */
function createDeviceFetch({ network }: Scenario, random: Random): typeof fetch {
  const clientAddress = createClientAddress();
  return async (url, options) => {
    const headers = new Headers(options?.headers);
    headers.set('X-Forwarded-For', clientAddress);
    const response = await fetch(url, { ...options, headers });
    if (network.isDroppingResponses && random.drawInteger(1, 3) === 1) {
      await response.arrayBuffer();
      throw new TypeError('Network request failed');
    }
    return response;
  };
}

/** Signs up with `email` on a new device. */
export async function createSession(
  scenario: Scenario,
  email: string,
  seed: number,
): Promise<Session> {
  // The network has its own generator, so that timing does not change a member's actions.
  const client = createAppClient(createDeviceFetch(scenario, createRandom(-seed)));
  const random = createRandom(seed);
  const session: Session = {
    ...scenario,
    client,
    random,
    userId: await signInByEmail(client, scenario.log, email),
    bottles: [],
    tastingIds: [],
    reviewIds: [],
    backgroundRequests: [],
  };
  await completeSignUp(session);
  return session;
}

async function runSession(scenario: Scenario, memberNumber: number, seed: number): Promise<void> {
  const email = createEmailAddress();
  const session = await createSession(scenario, email, seed);
  const actions = times(ACTIONS_PER_MEMBER, () => session.random.drawElement(WEIGHTED_ACTIONS));
  if (memberNumber % MODERATOR_INTERVAL === 0) {
    await setModeratorRole(email, true, null);
    actions.push(reviews.moderateReports);
  }
  if (memberNumber % DELETION_INTERVAL === 0) {
    // The tasting's trigger and token claim race with the deletion.
    actions.push(cellar.logTasting, deleteAccount);
  }
  for (const runAction of actions) {
    await runAction(session);
  }
  await Promise.all(session.backgroundRequests);
}

/** Signs a new member up on a new device and runs the actions of `seed`. Never rejects. */
export async function runMember(scenario: Scenario, memberNumber: number, seed: number) {
  await runSession(scenario, memberNumber, seed).catch(error =>
    scenario.log.violations.push(`Member ${memberNumber} stopped: ${getErrorMessage(error)}`),
  );
}
