import { areRegionsCompatible, findFieldTerms } from '@corklight/core/knowledge/findWineTerms';
import { normalizeText } from '@corklight/core/text';
import { formatWineTitle } from '@corklight/core/wine';
import intersection from 'lodash/intersection';
import once from 'lodash/once';
import uniq from 'lodash/uniq';
import { appendToGroup } from '../../../../server_core/appendToGroup';
import { isCategoryText, parseCountry } from '../reading/values/parseWineFacts';
import type { FileWine, WineDescription } from '../reading/rows/readWine';

/** Keeps the search linear when thousands of different wines share a title. */
const MAX_COMPARED_NAMESAKES = 50;

export function getTitleKey(wine: Pick<FileWine, 'name' | 'wineryName'>): string {
  const title = formatWineTitle(wine);
  return normalizeText(title) || title;
}

function listGrapeKeys({ grapes }: WineDescription): string[] {
  const keys = grapes.flatMap(grape => {
    const names = findFieldTerms(grape, 'grape').grapes.map(term => term.name);
    return names.length > 0 ? names : normalizeText(grape);
  });
  return uniq(keys).sort();
}

/** One key for each identifying fact. It is empty if the fact is unstated. */
function listFactKeys(wine: WineDescription): string[] {
  const country = parseCountry(wine.country) ?? normalizeText(wine.country);
  return [wine.type ?? '', country, normalizeText(wine.region), listGrapeKeys(wine).join()];
}

function areEqualWhereStated(first: string[], second: string[]): boolean {
  return first.every((key, index) => !key || !second[index] || key === second[index]);
}

function canBeSameRegion(first: string, second: string): boolean {
  const [firstRegions, secondRegions] = [first, second].map(
    text => findFieldTerms(text, 'region').regions,
  );
  return (
    firstRegions.length === 0 ||
    secondRegions.length === 0 ||
    firstRegions.some(region => secondRegions.some(other => areRegionsCompatible(region, other)))
  );
}

/** A wine of the estate Margaux has the title of any Margaux whose producer is unknown. */
function canBeSameProducer(first: string, second: string): boolean {
  return Boolean(first && second) || !isCategoryText(first || second);
}

/** A stored wine's facts can be estimated or come from another file, so only contradictions count. */
function canBeStoredWine(wine: WineDescription, storedWine: WineDescription): boolean {
  const grapeLists = [wine, storedWine].map(listGrapeKeys);
  const [typeKey, countryKey] = listFactKeys(wine);
  return (
    areEqualWhereStated([typeKey, countryKey], listFactKeys(storedWine)) &&
    canBeSameProducer(wine.wineryName, storedWine.wineryName) &&
    canBeSameRegion(wine.region, storedWine.region) &&
    (grapeLists.some(list => list.length === 0) || intersection(...grapeLists).length > 0)
  );
}

/** Finds private wines by title. Rows of one file that differ in any stated fact never share one. */
export function createPrivateWineFinder<Wine extends WineDescription & { id: string }>() {
  const winesByTitle = new Map<string, Wine[]>();
  /** What the rows that use each wine have stated. Lazy, since most wines have no namesake. */
  const claimsByWineId = new Map<string, () => string[]>();
  const listClaimKeys = (fileWine: FileWine) => [...listFactKeys(fileWine), fileWine.exportedId];

  function indexWine(wine: Wine): void {
    appendToGroup(winesByTitle, getTitleKey(wine), wine);
  }

  function claimWine(wineId: string, fileWine: FileWine): void {
    const claimedKeys = claimsByWineId.get(wineId)?.() ?? [];
    const getKeys = once(() =>
      listClaimKeys(fileWine).map((key, index) => key || (claimedKeys[index] ?? '')),
    );
    claimsByWineId.set(wineId, getKeys);
  }

  function findWine(fileWine: FileWine, isEligible: (wine: Wine) => boolean): Wine | undefined {
    const namesakes = uniq([fileWine.name, fileWine.shortName]).flatMap(
      name =>
        winesByTitle
          .get(getTitleKey({ name, wineryName: fileWine.wineryName }))
          ?.slice(0, MAX_COMPARED_NAMESAKES) ?? [],
    );
    const keys = namesakes.length > 0 ? listClaimKeys(fileWine) : [];
    return namesakes.find(
      wine =>
        areEqualWhereStated(keys, claimsByWineId.get(wine.id)?.() ?? []) &&
        isEligible(wine) &&
        canBeStoredWine(fileWine, wine),
    );
  }

  return { indexWine, claimWine, findWine };
}
