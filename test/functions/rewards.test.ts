import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@corklight/core/primitives';
import { pickTaste, TASTE_AXES } from '@corklight/core/taste';
import map from 'lodash/map';
import times from 'lodash/times';
import { firestore } from '../support/admin';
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

  describe('after a redemption and an account deletion', () => {
    let email;
    let perkId;

    beforeEach(async () => {
      const member = await createMember({ tokenBalance: 50 });
      ({ email } = member);
      ({ perkId } = await createPerk({ codeCount: 2 }));
      await redeemPerk(member, perkId);
      await callFunction('deleteAccount', {}, member);
    });

    test.each(['', '+second'])(
      'refuses a new account with the address and the tag %j',
      async tag => {
        const member = await createMember({
          email: email.replace('@', `${tag}@`),
          tokenBalance: 50,
        });
        await expect(redeemPerk(member, perkId)).rejects.toThrow('with your e-mail address');
      },
    );

    test('keeps the count for 30 days, without a user id', async () => {
      const { docs } = await firestore
        .collection('quotas')
        .where('name', '==', `perk:${perkId}`)
        .get();
      expect(docs[0].get('userId')).toBeNull();
      expect((docs[0].get('expiresAt').toMillis() - Date.now()) / DAY_MS).toBeCloseTo(30, 0);
    });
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

  test('gives an unlocked feature its new title, even while it is switched off', async () => {
    const member = await createMember({ tokenBalance: 30 });
    await redeemPerk(member, 'palate_report');
    const reference = firestore.doc('perks/palate_report');
    await reference.set({
      id: reference.id,
      title: 'Taste map',
      cost: 30,
      kind: 'feature',
      active: false,
      stock: null,
    });
    const rewards = await callFunction('getRewards', {}, member).finally(() => reference.delete());
    expect(rewards).toMatchObject({
      featureTitles: { palate_report: 'Taste map' },
      redemptions: [{ title: 'Taste map' }],
    });
  });

  test('omits an inactive perk', async () => {
    const { perkId } = await createPerk({ active: false });
    const { perks } = await callFunction('getRewards', {}, await createMember());
    expect(map(perks, 'id')).not.toContain(perkId);
  });
});

describe('premium features', () => {
  test('the palate report works only once it is redeemed', async () => {
    const member = await createMember({ palate: PALATE, tokenBalance: 100 });
    const callFeature = () => callFunction('getPalateReport', {}, member);
    await expect(callFeature()).rejects.toMatchObject({ code: 'permission-denied' });
    await redeemPerk(member, 'palate_report');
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

  test.each(TASTE_AXES)('a flight for %s has three steps', async axis => {
    const member = await createMember({ palate: PALATE, unlockedFeatures: ['tasting_flights'] });
    expect((await callFunction('getTastingFlight', { axis }, member)).steps).toHaveLength(3);
  });
});

describe('tasting flights', () => {
  async function readSteps(member, axis = 'body', name = 'getTastingFlight') {
    return (await callFunction(name, { axis }, member)).steps;
  }

  test('only the first is free, even among parallel requests', async () => {
    const member = await createMember({ palate: PALATE });
    const results = await Promise.allSettled(TASTE_AXES.map(axis => readSteps(member, axis)));
    expect(results.filter(result => result.status === 'fulfilled')).toHaveLength(1);
  });

  test('a second one is available once the feature is redeemed', async () => {
    const member = await createMember({ palate: PALATE, tokenBalance: 60 });
    await readSteps(member);
    await redeemPerk(member, 'tasting_flights');
    expect(await readSteps(member, 'tannin')).toHaveLength(3);
  });

  test('a flight keeps its wines after two are logged', async () => {
    const member = await createMember({ palate: PALATE });
    const wineIds = map(await readSteps(member), 'wine.id');
    for (const wineId of wineIds.slice(0, 2)) {
      await callFunction('awardTokens', await createTasting(member.uid, wineId), member);
    }
    expect(await readSteps(member)).toMatchObject(
      wineIds.map((id, index) => ({ wine: { id }, isTasted: index < 2 })),
    );
  });

  test('the free flight cannot be replaced', async () => {
    const member = await createMember({ palate: PALATE });
    await expect(readSteps(member, 'body', 'replaceTastingFlight')).rejects.toMatchObject({
      code: 'permission-denied',
    });
  });

  test('a replacement has three other wines', async () => {
    const member = await createMember({ palate: PALATE, unlockedFeatures: ['tasting_flights'] });
    const firstSteps = await readSteps(member);
    await readSteps(member, 'body', 'replaceTastingFlight');
    expect(new Set(map([...firstSteps, ...(await readSteps(member))], 'wine.id')).size).toBe(6);
  });
});
