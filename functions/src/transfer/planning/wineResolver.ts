import { estimateWine } from '@corklight/core/knowledge/estimateWine';
import type { PrivateWineFields } from '@corklight/core/privateWine';
import type { ImportAnswers } from '@corklight/core/transfer/imports';
import { UNKNOWN_VINTAGE } from '@corklight/core/vintage';
import { isPrivateWineId, PRIVATE_WINE_ID_PREFIX, type WineSummary } from '@corklight/core/wine';
import memoize from 'lodash/memoize';
import once from 'lodash/once';
import uniqBy from 'lodash/uniqBy';
import { hashText } from '../../../../server_core/hashText';
import type { CatalogIndex } from '../../catalog/catalogIndex';
import { parseCountry } from '../reading/values/parseWineFacts';
import type { FileWine } from '../reading/rows/readWine';
import { createIdAllocator } from './idAllocator';
import { matchCatalogWine, matchCatalogWines } from './matchCatalogWine';
import type { MemberRecords } from './memberRecords';
import { createPrivateWineFinder, getTitleKey } from './privateWineFinder';
import { buildCreation, type RecordChange } from './recordChange';

export type ImportCatalog = Pick<CatalogIndex, 'entries' | 'getWine'>;
export type ResolvedWine = Omit<
  WineSummary,
  'styleId' | 'typicalPriceUsd' | 'isPriceEstimated' | 'imageUrl' | 'ratingAvg' | 'ratingCount'
> & {
  /** True if neither the file nor the name gives a type. */
  isTypeAssumed?: boolean;
};

export interface WineResolver {
  resolveWine(fileWine: FileWine): ResolvedWine;
  /** Finds a catalog wine, or a stored or planned private wine of the member. */
  getWine(wineId: string): ResolvedWine | undefined;
  /** The private wines that `resolveWine` has planned. */
  creations: RecordChange[];
}

interface ResolverOptions extends Pick<ImportAnswers, 'wineChoices'> {
  userId: string;
  records: MemberRecords;
  catalog: ImportCatalog;
  /** The wines of the rows that give or remove a record. */
  fileWines: FileWine[];
}

/** The import log stores these keys, so the hashed fields and their order must not change. */
export const getFileWineKey = memoize((wine: FileWine): string => {
  const { shortName: name, wineryName, type, country, region, grapes, abv } = wine;
  const { exportedId, knownTaste } = wine;
  const fields = { name, wineryName, type, country, region, grapes, abv, exportedId, knownTaste };
  return hashText(JSON.stringify(fields));
});
getFileWineKey.cache = new WeakMap();

function buildPrivateWine(fileWine: FileWine) {
  if (fileWine.privateFields) {
    return { fields: fileWine.privateFields, isTypeAssumed: false };
  }
  const wine = { ...fileWine, country: parseCountry(fileWine.country) ?? fileWine.country };
  const { type, taste, grapes, region, country } = estimateWine(wine);
  const fields: PrivateWineFields = {
    name: wine.name,
    wineryName: wine.wineryName,
    type: type ?? 'red',
    // An exported wine is complete: what it leaves empty, the member left empty.
    ...(isPrivateWineId(wine.exportedId)
      ? { country: fileWine.country, region: wine.region, grapes: wine.grapes }
      : { country, region, grapes }),
    abv: wine.abv,
    ...UNKNOWN_VINTAGE,
    ...taste,
    isTasteEstimated: !wine.knownTaste,
  };
  return { fields, isTypeAssumed: type === null };
}

/** Maps a file's wines to the member's private wines, sure catalog matches or new private wines. */
export function createWineResolver(options: ResolverOptions): WineResolver {
  const { userId, records, catalog, fileWines } = options;
  const wineChoices = new Map(Object.entries(options.wineChoices ?? {}));
  const storedWines = records.privateWines.filter(wine => !wine.isDeleted);
  const allocateId = createIdAllocator(
    records.privateWines.map(wine => wine.id),
    PRIVATE_WINE_ID_PREFIX,
  );
  const finder = createPrivateWineFinder<ResolvedWine>();
  const privateWinesById = new Map<string, ResolvedWine>();
  const wineIdsByExportedId = new Map(storedWines.map(({ id, origin }) => [origin?.id, id]));
  const copiedWineIds = new Set(storedWines.filter(wine => wine.origin).map(wine => wine.id));
  const importedWineIds = new Map(
    [...records.cellarBottles, ...records.tastings].map(record => [
      record.fileWineKey,
      record.importedFields?.wineId,
    ]),
  );
  const resolvedWinesByKey = new Map<string, ResolvedWine>();
  const creations: RecordChange[] = [];

  for (const { id, fields, importedFields } of storedWines) {
    const wine = { id, ...fields };
    privateWinesById.set(id, wine);
    finder.indexWine(wine);
    // The member may have edited the wine since its import.
    finder.indexWine({ ...wine, ...importedFields });
  }
  // "Riesling Singerriedel" is the stored "Singerriedel" of that grape. Exact titles come first.
  for (const { id, fields } of storedWines.filter(wine => wine.fields.grapes.length === 1)) {
    finder.indexWine({ id, ...fields, name: `${fields.grapes[0]} ${fields.name}` });
  }

  function getWine(wineId = ''): ResolvedWine | undefined {
    return catalog.getWine(wineId) ?? privateWinesById.get(wineId);
  }

  /** In a spreadsheet, an exported id counts only while the row still has that wine's name. */
  function findExportedWine(fileWine: FileWine): ResolvedWine | undefined {
    const { exportedId, privateFields } = fileWine;
    const wine = getWine(exportedId) ?? getWine(wineIdsByExportedId.get(exportedId));
    return wine && (privateFields || getTitleKey(wine) === getTitleKey(fileWine))
      ? wine
      : undefined;
  }

  function findPrivateWine(fileWine: FileWine): ResolvedWine | undefined {
    // Two exported wines with different ids are different, whatever their names.
    const isExported = isPrivateWineId(fileWine.exportedId);
    const wine = finder.findWine(fileWine, ({ id }) => !(isExported && copiedWineIds.has(id)));
    return getWine(wine?.id);
  }

  function createPrivateWine(fileWine: FileWine, key: string): ResolvedWine {
    const { fields, isTypeAssumed } = buildPrivateWine(fileWine);
    const wine = { id: allocateId(userId, key), isTypeAssumed, ...fields };
    const { exportedId } = fileWine;
    const origin = isPrivateWineId(exportedId) ? { id: exportedId, version: 0 } : undefined;
    creations.push({ origin, ...buildCreation(wine.id, fields) });
    privateWinesById.set(wine.id, wine);
    finder.indexWine(wine);
    return wine;
  }

  const getMatchesByKey = once(() => {
    const newWines = uniqBy(fileWines, getFileWineKey).filter(
      wine => !wine.exportedId && !getWine(importedWineIds.get(getFileWineKey(wine))),
    );
    const matches = matchCatalogWines(newWines, catalog.entries);
    return new Map(matches.map(({ fileWine, wine }) => [getFileWineKey(fileWine), wine]));
  });

  function findCatalogWine(fileWine: FileWine, key: string): ResolvedWine | undefined {
    if (!fileWine.exportedId) {
      return getMatchesByKey().get(key);
    }
    return isPrivateWineId(fileWine.exportedId)
      ? undefined
      : matchCatalogWine(fileWine, catalog.entries);
  }

  // Earlier results precede a new match, so that a catalog update cannot duplicate a repeated import.
  function findWine(fileWine: FileWine, key: string): ResolvedWine | undefined {
    const chosenId = wineChoices.get(key);
    if (chosenId === null) {
      return findPrivateWine(fileWine);
    }
    return (
      getWine(chosenId) ??
      findExportedWine(fileWine) ??
      getWine(importedWineIds.get(key)) ??
      findPrivateWine(fileWine) ??
      findCatalogWine(fileWine, key)
    );
  }

  function resolveWine(fileWine: FileWine): ResolvedWine {
    const key = getFileWineKey(fileWine);
    let wine = resolvedWinesByKey.get(key);
    if (!wine) {
      wine = findWine(fileWine, key) ?? createPrivateWine(fileWine, key);
      resolvedWinesByKey.set(key, wine);
      finder.claimWine(wine.id, fileWine);
    }
    return wine;
  }

  return { resolveWine, getWine, creations };
}
