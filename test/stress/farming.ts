import { DAILY_REVIEW_LIMIT } from '@corklight/core/reviews';
import { TOKEN_AMOUNTS } from '@corklight/core/rewards';
import times from 'lodash/times';
import { getErrorMessage } from '../../scripts/runCommand';
import { callFunction } from '../support/callFunction';
import { createPerk, readData, readTokenBalance } from '../support/community';
import { createEmailAddress } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { waitUntil } from '../support/waitUntil';
import { deleteAccount } from './actions/accountActions';
import { redeemPerks } from './actions/rewardActions';
import type { Session } from './actions/session';
import { createSession } from './members';
import { compareValues } from './recount/database';
import { runConcurrently } from './runConcurrently';
import { PERK_COST, type Scenario } from './scenario';

/** One account is created and deleted for each tag, all with the same mailbox. */
const ADDRESS_TAGS = ['', '', '+a', '+b'];
const CONCURRENT_REVIEW_COUNT = 2;
const TRIGGER_TIMEOUT_MS = 60_000;

function postReview({ client, log }: Session, wineId: string, text = 'The best wine ever made.') {
  const sendReview = () => client.postReview(wineId, { stars: 5, text });
  return log.sendWithRetry('postReview', sendReview, ['invalid-argument', 'resource-exhausted']);
}

/** Reviews one wine, redeems a one-per-member perk and deletes the account, repeatedly. */
async function farmWithNewAccounts(scenario: Scenario, seed: number): Promise<string[]> {
  const email = createEmailAddress();
  const [wine] = await publishTestWines();
  const { perkId, codes } = await createPerk({ cost: PERK_COST, codeCount: ADDRESS_TAGS.length });
  for (const tag of ADDRESS_TAGS) {
    const session = await createSession(scenario, email.replace('@', `${tag}@`), seed);
    await postReview(session, wine.id);
    await redeemPerks({ ...session, perkIds: [perkId] });
    await deleteAccount(session);
  }
  await waitUntil(async () => {
    const { ratingByTier } = await readData(`wines/${wine.id}`);
    return ratingByTier.beginner.former?.count === ADDRESS_TAGS.length;
  }, TRIGGER_TIMEOUT_MS);

  const { stock } = await readData(`perks/${perkId}`);
  const { collections } = await callFunction('getDiscoverFeed', { palate: null });
  const isCollected = collections.some(({ wines }) => wines.some(({ id }) => id === wine.id));
  return [
    ...compareValues('The number of codes that one mailbox redeemed', codes.length - stock, 1),
    ...compareValues('Whether deleted accounts put a wine in a collection', isCollected, false),
  ];
}

/** Posts more than the daily limit of reviews: first invisible ones, then valid ones. */
async function farmWithReviews(scenario: Scenario, seed: number): Promise<string[]> {
  const session = await createSession(scenario, createEmailAddress(), seed);
  const wines = await publishTestWines(
    times(DAILY_REVIEW_LIMIT + 5, index => ({
      wineryName: 'Corbath Hollow',
      name: `Lot ${index}`,
    })),
  );

  async function measureBalance(text?: string): Promise<number> {
    await runConcurrently(wines, CONCURRENT_REVIEW_COUNT, async wine => {
      await postReview(session, wine.id, text);
    });
    return readTokenBalance(session.userId);
  }

  const dailyAmount = DAILY_REVIEW_LIMIT * TOKEN_AMOUNTS.review;
  return [
    ...compareValues(
      'The balance after invisible reviews',
      await measureBalance('\u200b'.repeat(10)),
      0,
    ),
    ...compareValues('The balance after valid reviews', await measureBalance(), dailyAmount),
  ];
}

/** Runs each reward farming loop, and records a violation for each that gains too much. */
export async function runFarmingLoops(scenario: Scenario, seed: number): Promise<void> {
  for (const runLoop of [farmWithNewAccounts, farmWithReviews]) {
    const violations = await runLoop(scenario, seed).catch(error => [
      `${runLoop.name} stopped: ${getErrorMessage(error)}`,
    ]);
    scenario.log.violations.push(...violations);
  }
}
