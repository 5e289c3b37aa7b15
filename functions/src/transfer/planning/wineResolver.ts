import { findWineTerms } from '@corklight/core/knowledge/findWineTerms';
import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import type { PrivateWineFields } from '@corklight/core/privateWine';
import { normalizeText } from '@corklight/core/text';
import { UNKNOWN_VINTAGE } from '@corklight/core/vintage';
import {
  formatWineTitle,
  isPrivateWineId,
  PRIVATE_WINE_ID_PREFIX,
  type WineSummary,
} from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import memoize from 'lodash/memoize';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { hashText } from '../../../../server_core/hashText';
import { getWineMatcher } from '../../matching/wineMatcher';
import type { FileWine } from '../reading/readWine';
import { allocateId } from './allocateId';
import { buildCreation, type MemberRecords, type RecordChange } from './memberRecords';

export type ImportCatalog = Pick<CatalogIndex, 'entries' | 'getWine'>;
export type ResolvedWine = Omit<
  WineSummary,
  'styleId' | 'typicalPriceUsd' | 'isPriceEstimated' | 'imageUrl' | 'ratingAvg' | 'ratingCount'
> & {
  /** True if neither the file nor the name gives a type. */
  isTypeAssumed?: boolean;
};

export function getFileWineKey(wine: FileWine): string {
  return hashText(JSON.stringify(wine));
}

function getTitleKey(wine: Pick<FileWine, 'name' | 'wineryName'>): string {
  const title = formatWineTitle(wine);
  return normalizeText(title) || title;
}

function areDisjoint(kind: 'grapes' | 'countries', firstText: string, secondText: string): boolean {
  if (firstText === secondText || !firstText || !secondText) {
    return false;
  }
  const [first, second] = [firstText, secondText].map(text =>
    findWineTerms(text)[kind].map(term => term.name),
  );
  return first.length > 0 && second.length > 0 && intersection(first, second).length === 0;
}

/** Wines that share a title can still differ in grape or country. */
function isCompatible(fileWine: FileWine, wine: ResolvedWine): boolean {
  return (
    !areDisjoint('grapes', fileWine.grapes.join(', '), wine.grapes.join(', ')) &&
    !areDisjoint('countries', fileWine.country, wine.country)
  );
}

function buildPrivateWine(wine: FileWine) {
  const { type, taste, grapes, region, country } = estimateWine(wine);
  const fields: PrivateWineFields = {
    name: wine.name,
    wineryName: wine.wineryName,
    type: type ?? 'red',
    country,
    region,
    grapes,
    abv: wine.abv,
    ...UNKNOWN_VINTAGE,
    ...taste,
    isTasteEstimated: !wine.knownTaste,
  };
  return { fields, isTypeAssumed: type === null };
}

/** Maps a file's wines to the member's private wines, sure catalog matches or new private wines. */
export function createWineResolver(userId: string, records: MemberRecords, catalog: ImportCatalog) {
  const matcher = getWineMatcher(catalog.entries);
  const liveWines = records.privateWines.filter(wine => !wine.isDeleted);
  const usedIds = new Set(liveWines.map(wine => wine.id));
  const privateWinesByTitle = new Map<string, ResolvedWine[]>();
  const importedWineIds = new Map(
    [...records.cellarBottles, ...records.tastings].map(record => [
      record.fileWineKey,
      record.importedFields?.wineId,
    ]),
  );
  const creations: RecordChange[] = [];

  function registerPrivateWine(titleKey: string, wine: ResolvedWine): void {
    privateWinesByTitle.set(titleKey, [...(privateWinesByTitle.get(titleKey) ?? []), wine]);
  }

  for (const { id, fields, importedFields } of liveWines) {
    registerPrivateWine(getTitleKey(fields), { id, ...fields });
    // The member may have renamed the wine since its import.
    const importedWine = { id, ...fields, ...importedFields };
    registerPrivateWine(getTitleKey(importedWine), importedWine);
  }

  /** An exported id counts only while the row still has that wine's name. */
  function findExportedWine({ exportedId }: FileWine, titleKey: string) {
    const catalogWine = catalog.getWine(exportedId);
    return catalogWine && getTitleKey(catalogWine) === titleKey
      ? catalogWine
      : privateWinesByTitle.get(titleKey)?.find(wine => wine.id === exportedId);
  }

  function findPrivateWine(fileWine: FileWine, titleKey: string) {
    return privateWinesByTitle
      .get(titleKey)
      ?.find(wine => (fileWine.type ?? wine.type) === wine.type && isCompatible(fileWine, wine));
  }

  function matchCatalogWine(fileWine: FileWine) {
    const { exportedId, type, grapes } = fileWine;
    if (isPrivateWineId(exportedId)) {
      return undefined;
    }
    const text = formatWineTitle(fileWine);
    const wine =
      matcher.matchText({ text, type }) ??
      (grapes.length === 1 ? matcher.matchText({ text: `${text} ${grapes[0]}`, type }) : null);
    return wine && isCompatible(fileWine, wine) ? wine : undefined;
  }

  function createPrivateWine(fileWine: FileWine, titleKey: string): ResolvedWine {
    const { fields, isTypeAssumed } = buildPrivateWine(fileWine);
    const id = allocateId(usedIds, [userId, titleKey, fields.type], PRIVATE_WINE_ID_PREFIX);
    const wine = { id, ...fields, isTypeAssumed };
    creations.push(buildCreation(id, fields));
    registerPrivateWine(titleKey, wine);
    return wine;
  }

  // Earlier results precede a new match, so that a catalog update cannot duplicate a repeated import.
  function resolveWine(fileWine: FileWine): ResolvedWine {
    const titleKey = getTitleKey(fileWine);
    return (
      findExportedWine(fileWine, titleKey) ??
      catalog.getWine(importedWineIds.get(getFileWineKey(fileWine)) ?? '') ??
      findPrivateWine(fileWine, titleKey) ??
      matchCatalogWine(fileWine) ??
      createPrivateWine(fileWine, titleKey)
    );
  }

  return { resolveWine: memoize(resolveWine, getFileWineKey), creations };
}
