import type { PremiumFeature, User } from '@corklight/core/account';
import { tastingSchema } from '@corklight/core/cellar/records';
import { COLLECTIONS } from '@corklight/core/collections';
import { AppError } from '@corklight/core/errors';
import type { PalateProfile } from '@corklight/core/palate';
import type { PalateReport, TastingFlight } from '@corklight/core/premiumFeatures';
import { privateWineSchema, summarizePrivateWine } from '@corklight/core/privateWine';
import type { TasteAxis } from '@corklight/core/taste';
import { readPalateProfile } from '../platform/users';
import { getCatalogIndex } from '../catalog/getCatalogIndex';
import { readRatedWineIds } from '../catalog/ratedWines';
import { firestore } from '../platform/database';
import { buildPalateReport } from './buildPalateReport';
import { buildTastingFlight } from './buildTastingFlight';

const ratingFieldsSchema = tastingSchema.pick({
  wineId: true,
  rating: true,
  createdAt: true,
  isDeleted: true,
});

/** Checks that `user` has unlocked `feature`, and returns the palate that it is computed from. */
async function authorizeFeature(user: User, feature: PremiumFeature): Promise<PalateProfile> {
  if (!user.unlockedFeatures.includes(feature)) {
    throw new AppError('permission-denied', 'Unlock this feature in Rewards first.');
  }
  const palate = await readPalateProfile(user.id);
  if (!palate) {
    throw new AppError('failed-precondition', 'Take the palate quiz first.');
  }
  return palate;
}

export async function getPalateReport(user: User): Promise<PalateReport> {
  const palate = await authorizeFeature(user, 'palate_report');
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

export async function getTastingFlight(user: User, axis: TasteAxis): Promise<TastingFlight> {
  const palate = await authorizeFeature(user, 'tasting_flights');
  const [index, ratedWineIds] = await Promise.all([getCatalogIndex(), readRatedWineIds(user.id)]);
  return buildTastingFlight(index.entries, palate, axis, ratedWineIds);
}
