import type { PremiumFeature } from '@corklight/core/account';
import { COLLECTIONS } from '@corklight/core/collections';
import { DEFAULT_FEATURE_TITLES, perkSchema, type Perk } from '@corklight/core/rewards';
import type { Transaction } from 'firebase-admin/firestore';
import sortBy from 'lodash/sortBy';
import unionBy from 'lodash/unionBy';
import { firestore, readDocument } from '../platform/database';

export const perkCollection = firestore.collection(COLLECTIONS.perks);

/** Server-only `{ perkId, code, isUsed }` documents. */
export const partnerCodeCollection = firestore.collection(COLLECTIONS.partnerCodes);

export function queryUnusedCodes(perkId: string) {
  return partnerCodeCollection.where('perkId', '==', perkId).where('isUsed', '==', false);
}

const FEATURE_DEFAULTS = { kind: 'feature', active: true, stock: null, limitPerMember: 1 } as const;

/** These exist in every project. A moderator's edit is stored under the same id and overrides one. */
const FEATURE_PERKS: (Perk & { id: PremiumFeature })[] = [
  {
    ...FEATURE_DEFAULTS,
    id: 'palate_report',
    title: DEFAULT_FEATURE_TITLES.palate_report,
    description: 'See how your taste has moved, and the grapes, regions and styles you love most.',
    cost: 30,
  },
  {
    ...FEATURE_DEFAULTS,
    id: 'tasting_flights',
    title: DEFAULT_FEATURE_TITLES.tasting_flights,
    description: 'Three wines that stretch one taste step by step, with what to notice in each.',
    cost: 60,
  },
];

export async function readPerk(perkId: string, transaction: Transaction): Promise<Perk | null> {
  const storedPerk = await readDocument(perkCollection.doc(perkId), perkSchema, transaction);
  return storedPerk ?? FEATURE_PERKS.find(perk => perk.id === perkId) ?? null;
}

/** Returns active and inactive perks, cheapest first, with those out of stock last. */
export async function listPerks(): Promise<Perk[]> {
  const { docs } = await perkCollection.get();
  const storedPerks = docs.map(doc => perkSchema.parse(doc.data()));
  return sortBy(unionBy<Perk>(storedPerks, FEATURE_PERKS, 'id'), [
    perk => perk.stock === 0,
    'cost',
    'title',
  ]);
}
