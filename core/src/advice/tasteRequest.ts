import { getWineStyle } from '../knowledge/resolveStyle';
import { pickTaste } from '../taste';
import { isPrivateWineId } from '../wine';
import type { TasteRequest, WineReference } from './contracts';
import type { MemberModel, MemberTaste } from './memberModel';
import type { IdentifiedWine } from './opinions';

type FindCatalogWine = (wineId: string) => IdentifiedWine | undefined;

export function createWineReference(wine: IdentifiedWine): WineReference {
  if (!isPrivateWineId(wine.id)) {
    return { wineId: wine.id };
  }
  const { id, name, wineryName, type, country = '', region = '', grapes = [], abv = null } = wine;
  const styleId = getWineStyle(wine).id;
  return {
    wineId: id,
    privateWine: {
      name,
      wineryName,
      type,
      country,
      region,
      grapes,
      abv,
      styleId,
      ...pickTaste(wine),
    },
  };
}

export function resolveWineReference(
  { wineId, privateWine }: WineReference,
  findCatalogWine: FindCatalogWine,
): IdentifiedWine | undefined {
  return privateWine ? { ...privateWine, id: wineId } : findCatalogWine(wineId);
}

export function createTasteRequest({ palate, budgetUsd, opinions }: MemberModel): TasteRequest {
  return {
    palate: palate && {
      ...pickTaste(palate),
      wineType: palate.wineType,
      quizTaste: pickTaste(palate.quizTaste ?? palate),
    },
    budgetUsd,
    opinions: opinions.map(({ wine, ...opinion }) => ({
      ...createWineReference(wine),
      ...opinion,
    })),
  };
}

/** Omits the opinions whose wine is not in the catalog. */
export function resolveTasteRequest(
  { palate, budgetUsd, opinions }: TasteRequest,
  findCatalogWine: FindCatalogWine,
): MemberTaste {
  return {
    palate,
    budgetUsd,
    opinions: opinions.flatMap(({ rating, hasStars, dislikeReason, ...reference }) => {
      const wine = resolveWineReference(reference, findCatalogWine);
      return wine ? [{ wine, rating, hasStars, dislikeReason }] : [];
    }),
  };
}
