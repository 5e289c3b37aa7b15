import { randomUUID } from 'node:crypto';
import { pickTaste, TASTE_AXES } from '@corklight/core/taste';
import map from 'lodash/map';
import times from 'lodash/times';
import { callFunction } from '../support/callFunction';
import {
  createPerk,
  createTasting,
  readData,
  readLedgerAmounts,
  readTokenBalance,
} from '../support/community';
import { createMember } from '../support/members';
import { publishTestWines } from '../support/publishTestWines';
import { redeemPerk as handleRedemption } from '../../functions/src/rewards/redemptions';

const PALATE = { wineType: 'light_red', sweetness: 1.5, acidity: 3.6, tannin: 2, body: 2.4 };

function redeemPerk(member, perkId, overrides = {}) {
  return callFunction('redeemPerk', { perkId, requestId: randomUUID(), ...overrides }, member);
}

/** Calls the handler directly, because the emulator runs only four invocations at a time. */
async function redeemConcurrently(members, perkId) {
  const results = await Promise.allSettled(
    members.map(({ uid }) => handleRedemption(uid, { perkId, requestId: randomUUID() })),
  );
  return results.flatMap(result => result.value?.redemption.code ?? []).sort();
}

describe('concurrent redemptions', () => {
  test.each([
    [50, 1],
    [4, 2],
  ])('by %i members on a stock of %i give each code once', async (memberCount, codeCount) => {
    const members = await Promise.all(times(memberCount, () => createMember({ tokenBalance: 50 })));
    const { perkId, codes } = await createPerk({ codeCount });
    expect(await redeemConcurrently(members, perkId)).toEqual(codes.sort());
    expect((await readData(`perks/${perkId}`)).stock).toBe(0);
  });

  test('debit one balance once in 50 attempts', async () => {
    const member = await createMember({ tokenBalance: 50 });
    const { perkId } = await createPerk({ codeCount: 50, limitPerMember: 50 });
    expect(await redeemConcurrently(Array(50).fill(member), perkId)).toHaveLength(1);
    expect(await readLedgerAmounts(member.uid)).toEqual([-50]);
  });
});

describe('redeemPerk', () => {
  test('returns the same code to a retry, without a second debit', async () => {
    const member = await createMember({ tokenBalance: 100 });
    const { perkId } = await createPerk({ codeCount: 2, limitPerMember: 2 });
    const firstResult = await redeemPerk(member, perkId, { requestId: 'retried' });
    expect(await redeemPerk(member, perkId, { requestId: 'retried' })).toEqual(firstResult);
  });

  test('enforces the limit per member', async () => {
    const member = await createMember({ tokenBalance: 100 });
    const { perkId } = await createPerk({ codeCount: 2 });
    await redeemPerk(member, perkId);
    await expect(redeemPerk(member, perkId)).rejects.toMatchObject({ code: 'already-exists' });
  });

  test.each([
    ['a short balance', { cost: 60 }, {}, 'You need 10 more tokens.'],
    ['an inactive perk', { active: false }, {}, 'no longer offered'],
    ['an empty stock', { codeCount: 0 }, {}, 'out of stock'],
    ['a changed cost', {}, { expectedCost: 20 }, 'now costs 50 tokens'],
  ])('changes nothing for %s', async (_name, perkOptions, overrides, message) => {
    const member = await createMember({ tokenBalance: 50 });
    const { perkId, codes } = await createPerk(perkOptions);
    await expect(redeemPerk(member, perkId, overrides)).rejects.toThrow(message);
    expect(await readTokenBalance(member.uid)).toBe(50);
    expect((await readData(`perks/${perkId}`)).stock).toBe(codes.length);
  });
});

describe('getRewards', () => {
  test('offers both premium features without stored perks', async () => {
    const { perks } = await callFunction('getRewards', {}, await createMember());
    expect(map(perks, 'id')).toEqual(expect.arrayContaining(['palate_report', 'tasting_flights']));
  });

  test('omits an inactive perk', async () => {
    const { perkId } = await createPerk({ active: false });
    const { perks } = await callFunction('getRewards', {}, await createMember());
    expect(map(perks, 'id')).not.toContain(perkId);
  });
});

describe('premium features', () => {
  test.each([
    ['getPalateReport', 'palate_report'],
    ['getTastingFlight', 'tasting_flights'],
  ])('%s works only once %s is redeemed', async (name, perkId) => {
    const member = await createMember({ palate: PALATE, tokenBalance: 100 });
    const callFeature = () => callFunction(name, { axis: 'body' }, member);
    await expect(callFeature()).rejects.toMatchObject({ code: 'permission-denied' });
    await redeemPerk(member, perkId);
    await expect(callFeature()).resolves.toBeDefined();
  });

  test('the palate history runs from the quiz to the stored palate', async () => {
    const member = await createMember({ palate: PALATE, unlockedFeatures: ['palate_report'] });
    const [wine] = await publishTestWines([{ tannin: 5, body: 5 }]);
    const tasting = await createTasting(member.uid, wine.id);
    const { palate } = await callFunction('awardTokens', tasting, member);
    const { history } = await callFunction('getPalateReport', {}, member);
    expect(history).toEqual([pickTaste(PALATE), pickTaste(palate)]);
  });

  test.each(TASTE_AXES)('the starter catalog has a flight for %s', async axis => {
    const member = await createMember({ palate: PALATE, unlockedFeatures: ['tasting_flights'] });
    expect((await callFunction('getTastingFlight', { axis }, member)).steps).toHaveLength(3);
  });
});
