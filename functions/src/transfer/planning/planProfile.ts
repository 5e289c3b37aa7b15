import { getWinePhotoId } from '@corklight/core/cellar/winePhotos';
import { TIERS, type Tier } from '@corklight/core/tiers';
import type { ImportChoices } from '@corklight/core/transfer/imports';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import type { BackupContent } from '../reading/importFile';
import type { MemberProfile } from './memberRecords';
import type { PlanContext } from './planRecords';
import { buildCreation, type RecordChange } from './recordChange';

/** Null leaves the account's own value. */
export type RestoredSettings = Pick<BackupContent, 'quizResult' | 'budgetUsd' | 'tier'>;

export interface ProfilePlan {
  favorites: RecordChange[];
  winePhotos: RecordChange[];
  settings: RestoredSettings;
  /** Null unless the account and the backup have different quiz results. */
  palateSource: ImportChoices['palateSource'];
}

export const EMPTY_PROFILE_PLAN: ProfilePlan = {
  favorites: [],
  winePhotos: [],
  settings: { quizResult: null, budgetUsd: null, tier: null },
  palateSource: null,
};

export function isHigherTier(tier: Tier | null, accountTier: Tier): boolean {
  return tier !== null && TIERS.indexOf(tier) > TIERS.indexOf(accountTier);
}

function planFavorites(backup: BackupContent, profile: MemberProfile, context: PlanContext) {
  const storedWineIds = new Set(profile.favoriteWineIds);
  return backup.favorites.flatMap(({ wine, createdAt }) => {
    const wineId = context.resolveWine(wine).id;
    const creation = buildCreation(`${context.userId}_${wineId}`, { wineId });
    return storedWineIds.has(wineId) ? [] : { ...creation, createdAt };
  });
}

/** A photo that the account has is never replaced. */
function planPhotos(backup: BackupContent, profile: MemberProfile, context: PlanContext) {
  const storedPhotos = new Map(profile.winePhotos.map(photo => [photo.fields.wineId, photo]));
  return backup.photos.flatMap(({ wine, fileId, base64 }) => {
    const wineId = context.resolveWine(wine).id;
    const storedPhoto = storedPhotos.get(wineId);
    if (storedPhoto && !(storedPhoto.isDeleted && context.shouldRestoreDeleted)) {
      return [];
    }
    const creation = buildCreation(getWinePhotoId(context.userId, wineId), { wineId, fileId });
    return { ...creation, base64, storedUpdatedAt: storedPhoto?.updatedAt };
  });
}

/** Plans the favorites, photos, palate, budget and tier of a backup. Ids derive from `userId`. */
export function planProfile(
  backup: BackupContent,
  profile: MemberProfile,
  context: PlanContext,
  choices: ImportChoices,
): ProfilePlan {
  const { palate } = profile;
  const hasTwoPalates =
    palate && backup.quizResult && !isEqual(palate.quizTaste, backup.quizResult.quizTaste);
  // In the account that wrote the backup, a different result is a later one.
  const defaultSource = backup.ownerId === context.userId ? 'account' : 'backup';
  const palateSource = hasTwoPalates ? (choices.palateSource ?? defaultSource) : null;
  return {
    favorites: uniqBy(planFavorites(backup, profile, context), 'id'),
    winePhotos: uniqBy(planPhotos(backup, profile, context), 'id'),
    settings: {
      quizResult: !palate || palateSource === 'backup' ? backup.quizResult : null,
      budgetUsd: profile.budgetUsd === null ? backup.budgetUsd : null,
      tier: isHigherTier(backup.tier, profile.tier) ? backup.tier : null,
    },
    palateSource,
  };
}
