import type { PremiumFeature, User } from '@corklight/core/account';
import { tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { PalateProfile } from '@corklight/core/palate';
import type { PalateReport } from '@corklight/core/premiumFeatures';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import { readPalateProfile } from '../platform/users';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { firestore } from '../platform/database';
import { buildPalateReport } from './buildPalateReport';

const ratingFieldsSchema = tastingSchema.pick({
  wineId: true,
  rating: true,
  createdAt: true,
  isDeleted: true,
});

export function assertUnlocked(user: User, feature: PremiumFeature): void {
  if (!user.unlockedFeatures.includes(feature)) {
    throw new AppError('permission-denied', 'Unlock this feature in Rewards first.');
  }
}

export async function requirePalate(userId: string): Promise<PalateProfile> {
  const palate = await readPalateProfile(userId);
  if (!palate) {
    throw new AppError('failed-precondition', 'Take the palate quiz first.');
  }
  return palate;
}

export async function getPalateReport(user: User): Promise<PalateReport> {
  assertUnlocked(user, 'palate_report');
  const palate = await requirePalate(user.id);
  const [index, tastings, privateWines] = await Promise.all([
    getCatalogIndex(),
    firestore
      .collection(COLLECTIONS.tastings)
      .where('userId', '==', user.id)
      .select(...ratingFieldsSchema.keyof().options)
      .get(),
    firestore.collection(COLLECTIONS.privateWines).where('userId', '==', user.id).get(),
  ]);
  const privateWinesById = new Map(
    privateWines.docs.map(doc => [
      doc.id,
      summarizePrivateWine(privateWineSchema.parse(doc.data())),
    ]),
  );
  const ratedTastings = tastings.docs.flatMap(doc => {
    const { wineId, rating, createdAt, isDeleted } = ratingFieldsSchema.parse(doc.data());
    const wine = index.getWine(wineId) ?? privateWinesById.get(wineId);
    return wine && !isDeleted ? [{ wine, rating, createdAt }] : [];
  });
  return buildPalateReport(palate, ratedTastings);
}
