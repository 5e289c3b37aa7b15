import { listAliasReadings } from '@corklight/core/names/aliases';
import { isGenericWord } from '@corklight/core/names/genericWords';
import { isTermToken } from '@corklight/core/names/speller';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import { createWineryKey, hasOtherEstatePrefix } from '@corklight/core/names/wineryKey';
import type { CatalogSource } from '@corklight/core/wine';
import difference from 'lodash/difference';
import minBy from 'lodash/minBy';
import uniq from 'lodash/uniq';
import xor from 'lodash/xor';
import { appendToGroup } from '../../server_core/appendToGroup';
import { memoizeByKey } from '../../server_core/memoizeByKey';
import { getPrecedence, isFromBulkSource } from './mergeRecords';
import { deriveWineryId } from './wineIds';
import type { IdentifiedRecord, WineRecord } from './wineRecord';
import {
  createSpelling,
  differOnlyByOmission,
  getSpellingKey,
  haveSameCountry,
  type Spelling,
} from './winerySpelling';
import { WineryWines } from './wineryWines';
import { createSignature } from './wineSignature';

export interface RegisteredWinery {
  id: string;
  /** The spelling of the most trusted source, which all of its wines show. */
  name: string;
  namePrecedence: number;
  spellings: Spelling[];
  wines: WineryWines;
}

/** In these sources one name is one brand in every country. Elsewhere namesakes are unrelated. */
const BRAND_SOURCES: CatalogSource[] = ['starter', 'bc'];
/** These sources usually spell a winery in one way, so two spellings are two wineries. */
const CURATED_SOURCES: CatalogSource[] = ['starter', 'xwines', 'lwin'];
/** Without a shared cuvée, it takes this many shared wines to show that two names mean one winery. */
const MIN_SHARED_WINE_COUNT = 3;

function isBrand({ sources }: Spelling): boolean {
  return BRAND_SOURCES.some(source => sources.includes(source));
}

/** False if the country differs, or if a curated source knows `winery` by another name. */
function canHaveSpelling({ spellings }: RegisteredWinery, spelling: Spelling): boolean {
  const isContradiction = ({ fullName, sources }: Spelling) =>
    fullName !== spelling.fullName &&
    CURATED_SOURCES.some(source => sources.includes(source) && spelling.sources.includes(source));
  return (
    spellings.some(other => haveSameCountry(other, spelling)) && !spellings.some(isContradiction)
  );
}

/** Chooses among the wineries that have the winery key of `spelling`. */
function selectNamesake(namesakes: RegisteredWinery[], spelling: Spelling) {
  const findByFullName = (isSameWinery: (other: Spelling) => boolean) =>
    namesakes.find(({ spellings }) =>
      spellings.some(other => other.fullName === spelling.fullName && isSameWinery(other)),
    );
  return (
    findByFullName(other => haveSameCountry(other, spelling)) ??
    minBy(
      namesakes.filter(winery => canHaveSpelling(winery, spelling)),
      winery => xor(winery.spellings[0].tokens, spelling.tokens).length,
    ) ??
    findByFullName(other => isBrand(other) && isBrand(spelling))
  );
}

/** True for a wine named by its maker. Many makers share a Burgundy vineyard or a "Reserva". */
function hasOwnCuvee(record: WineRecord): boolean {
  const { cuveeKey, region } = createSignature(record);
  const isProperToken = (token: string) => token && !isGenericWord(token) && !isTermToken(token);
  return !region?.path.includes('Burgundy') && cuveeKey.split(' ').some(isProperToken);
}

/** True if the wines show that a longer and a shorter name mean one winery. */
function isConfirmedByWines(winery: RegisteredWinery, spelling: Spelling, records: WineRecord[]) {
  const { tokens } = winery.spellings[0];
  if (!canHaveSpelling(winery, spelling) || hasOtherEstatePrefix(spelling.tokens, tokens)) {
    return false;
  }
  const sharedRecords = records.filter(record => winery.wines.findSameWine(record));
  // LWIN adds an owner in parentheses: "Flechas Andes (Rothschild)".
  const noteTokens = tokenizeName(records[0].wineryName.match(/\(.*\)/)?.[0] ?? '');
  const minSharedCount = difference(xor(tokens, spelling.tokens), noteTokens).every(isGenericWord)
    ? 1
    : MIN_SHARED_WINE_COUNT;
  return sharedRecords.length >= minSharedCount || sharedRecords.some(hasOwnCuvee);
}

/** A region as large as Bordeaux is no evidence, because it has many estates of one name. */
function sharesAppellationOrCuvee({ wines }: RegisteredWinery, records: WineRecord[]): boolean {
  const signatures = wines.listSignatures();
  const regionNames = new Set(signatures.map(({ region }) => region?.name));
  const cuveeKeys = new Set(signatures.map(({ cuveeKey }) => cuveeKey));
  return records.some(record => {
    const { region, cuveeKey } = createSignature(record);
    return (
      (region && region.path.length > 1 && regionNames.has(region.name)) ||
      (cuveeKeys.has(cuveeKey) && hasOwnCuvee(record))
    );
  });
}

/** Decides which spellings mean one winery. Each spelling is examined once. */
export class WineryRegistry {
  private readonly wineriesById = new Map<string, RegisteredWinery>();
  private readonly restoredSpellings = new Set<string>();
  private readonly wineriesByKey = new Map<string, RegisteredWinery[]>();
  private readonly wineriesByShortKey = new Map<string, RegisteredWinery[]>();
  private readonly wineriesByLooseKey = new Map<string, RegisteredWinery[]>();

  /** Returns the winery whose id the published `record` has. */
  restoreWinery(record: IdentifiedRecord): RegisteredWinery {
    const winery = this.getOrCreateWinery(record.wineryId, record);
    const key = `${winery.id}|${getSpellingKey(record)}`;
    if (!this.restoredSpellings.has(key)) {
      this.restoredSpellings.add(key);
      this.addSpelling(winery, record, createSpelling(record));
    }
    return winery;
  }

  /** Finds the winery that shows exactly the winery name of `record`, in its country. */
  findWineryByName(record: WineRecord): RegisteredWinery | undefined {
    return this.wineriesByLooseKey
      .get(createSpelling(record).looseKey)
      ?.find(winery => winery.name === record.wineryName);
  }

  /** Finds or creates the winery of `siblings`, which are all the records with one spelling key. */
  readonly resolveWinery = memoizeByKey((siblings: WineRecord[]): RegisteredWinery => {
    const [record] = siblings;
    const spelling = createSpelling(record);
    const namesakes = listAliasReadings(spelling.tokens).flatMap(
      tokens => this.wineriesByKey.get(createWineryKey(tokens) || spelling.key) ?? [],
    );
    const winery =
      selectNamesake(namesakes, spelling) ??
      this.findRelatedWinery(spelling, siblings) ??
      this.findLooseNamesake(spelling, siblings) ??
      this.getOrCreateWinery(deriveWineryId(record), record);
    this.addSpelling(winery, record, spelling);
    return winery;
  });

  /** Finds the only winery of the country whose name extends or shortens this one. */
  private findRelatedWinery(spelling: Spelling, siblings: WineRecord[]) {
    const relatedWineries = uniq([
      ...(this.wineriesByShortKey.get(spelling.key) ?? []),
      ...spelling.shortKeys.flatMap(key => this.wineriesByKey.get(key) ?? []),
    ]).filter(winery => winery.spellings.some(other => haveSameCountry(other, spelling)));
    const [winery] = relatedWineries;
    return relatedWineries.length === 1 && isConfirmedByWines(winery, spelling, siblings)
      ? winery
      : undefined;
  }

  /** A bulk source also lists a few wines of a winery under a shorter or longer form of its name. */
  private findLooseNamesake(spelling: Spelling, siblings: WineRecord[]) {
    const namesakes = this.wineriesByLooseKey.get(spelling.looseKey);
    if (!namesakes || !isFromBulkSource(siblings[0])) {
      return undefined;
    }
    const wineries = uniq(namesakes).filter(
      winery =>
        winery.spellings.every(other => differOnlyByOmission(other, spelling)) &&
        sharesAppellationOrCuvee(winery, siblings),
    );
    return wineries.length === 1 ? wineries[0] : undefined;
  }

  private getOrCreateWinery(id: string, record: WineRecord): RegisteredWinery {
    const winery = this.wineriesById.get(id) ?? {
      id,
      name: record.wineryName,
      namePrecedence: getPrecedence(record),
      spellings: [],
      wines: new WineryWines(record.wineryName),
    };
    this.wineriesById.set(id, winery);
    return winery;
  }

  private addSpelling(winery: RegisteredWinery, record: WineRecord, spelling: Spelling): void {
    if (!winery.spellings.some(({ fullName }) => fullName === spelling.fullName)) {
      appendToGroup(this.wineriesByKey, spelling.key, winery);
      appendToGroup(this.wineriesByLooseKey, spelling.looseKey, winery);
      spelling.shortKeys.forEach(key => appendToGroup(this.wineriesByShortKey, key, winery));
    }
    winery.spellings.push(spelling);
    if (getPrecedence(record) < winery.namePrecedence) {
      winery.name = record.wineryName;
      winery.namePrecedence = getPrecedence(record);
    }
  }
}
