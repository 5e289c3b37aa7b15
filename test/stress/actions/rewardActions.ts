import { randomUUID } from 'node:crypto';
import { AppError } from '@corklight/core/errors';
import type { TokenReference } from '@corklight/core/rewards';
import { TASTE_AXES } from '@corklight/core/taste';
import { getAwardReference } from '../../../functions/src/tokens/ledger';
import { compareValues } from '../recount/database';
import { PERK_COST } from '../scenario';
import type { Session } from './session';

/** As in the app, a claim runs in the background and is not retried. */
export function claimTokens(session: Session, reference: TokenReference): void {
  const { client, log, writes, userId } = session;
  async function sendClaim() {
    const award = await log.sendOnce('awardTokens', () => client.awardTokens(userId, reference));
    if (!(award instanceof AppError) && award.amount > 0) {
      const { path } = getAwardReference(userId, reference.kind, reference.refId);
      writes.recordWrite(path, { userId, earnedAmount: award.amount });
    }
  }
  session.backgroundRequests.push(sendClaim());
}

async function redeemPerk({ client, log, writes, userId }: Session, perkId: string) {
  const request = { perkId, requestId: randomUUID(), expectedCost: PERK_COST };
  const response = await log.sendWithRetry('redeemPerk', () => client.redeemPerk(request), [
    'failed-precondition',
    'already-exists',
  ]);
  if (response) {
    const { id, code } = response.redemption;
    writes.recordWrite(`redemptions/${id}`, { userId, perkId, code });
    writes.partnerCodes.push(code);
  }
}

/** Redeems every perk at once, so that the requests race for one balance. */
export async function redeemPerks(session: Session) {
  await Promise.all(session.perkIds.map(perkId => redeemPerk(session, perkId)));
}

/** Requests a flight for every axis at once. Only one of them is free. */
export async function openTastingFlights({ client, log, userId }: Session) {
  const flights = await Promise.all(
    TASTE_AXES.map(axis =>
      log.sendWithRetry('getTastingFlight', () => client.fetchTastingFlight(axis), [
        'permission-denied',
      ]),
    ),
  );
  const flightCount = flights.filter(flight => flight?.steps.length).length;
  log.violations.push(...compareValues(`users/${userId} free flight count`, flightCount, 1));
}
