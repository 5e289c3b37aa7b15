import type { CatalogSource } from '@corklight/core/wine';
import uniq from 'lodash/uniq';
import { appendToGroup } from '../../server_core/appendToGroup';
import type { IdentifiedRecord, WineRecord } from './wineRecord';
import {
  createSignature,
  hasConsistentSource,
  isSameWine,
  parseWineName,
  type WineSignature,
} from './wineSignature';

export interface RegisteredWine {
  record: IdentifiedRecord;
  /** Computed on first use, and valid while its `record` is this one. */
  signature: WineSignature | null;
}

/** The wines of one winery, indexed so that a row is compared only with its namesakes. */
export class WineryWines {
  private readonly winesByName = new Map<string, RegisteredWine[]>();
  private readonly winesByCuvee = new Map<string, RegisteredWine[]>();
  /** A name is analyzed only once a row of another source needs comparing with it. */
  private readonly unanalyzedWines = new Map<CatalogSource, RegisteredWine[]>();

  private readonly wineryName: string;

  constructor(wineryName: string) {
    this.wineryName = wineryName;
  }

  parseName(record: WineRecord) {
    return parseWineName(record, this.wineryName);
  }

  /** Call it again after the name of `wine` changes. */
  indexWine(wine: RegisteredWine, nameKey = this.parseName(wine.record).key): void {
    appendToGroup(this.winesByName, nameKey, wine);
    appendToGroup(this.unanalyzedWines, wine.record.sources[0], wine);
  }

  /** Returns the one wine that `record` describes. An ambiguous record matches none. */
  findSameWine(record: WineRecord, name = this.parseName(record)): RegisteredWine | undefined {
    this.analyzeOtherSources(record);
    const namesakes = this.winesByName.get(name.key) ?? [];
    if (namesakes.length === 0 && this.winesByCuvee.size === 0) {
      return undefined;
    }
    const signature = createSignature(record, name);
    const sameCuveeWines = this.winesByCuvee.get(signature.cuveeKey) ?? [];
    const matches = uniq([...namesakes, ...sameCuveeWines]).filter(
      wine => wine.record.type === record.type && isSameWine(this.getSignature(wine), signature),
    );
    const nameMatches = matches.filter(wine => this.getSignature(wine).nameKey === name.key);
    return (
      nameMatches.find(wine => wine.record.region === record.region) ??
      [nameMatches, matches].find(candidates => candidates.length === 1)?.[0]
    );
  }

  listSignatures(): WineSignature[] {
    return [...this.winesByName.values()].flat().map(wine => this.getSignature(wine));
  }

  private getSignature(wine: RegisteredWine): WineSignature {
    if (wine.signature?.record !== wine.record) {
      wine.signature = createSignature(wine.record, this.parseName(wine.record));
    }
    return wine.signature;
  }

  private analyzeOtherSources(record: WineRecord): void {
    for (const [source, wines] of this.unanalyzedWines) {
      if (!hasConsistentSource(record, source)) {
        wines.forEach(wine =>
          appendToGroup(this.winesByCuvee, this.getSignature(wine).cuveeKey, wine),
        );
        this.unanalyzedWines.delete(source);
      }
    }
  }
}
