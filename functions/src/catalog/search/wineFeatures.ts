import { MAX_ALCOHOL_FREE_ABV } from '@corklight/core/advice/alcoholPreference';
import { getWinePrice } from '@corklight/core/advice/price';
import type { PairedWine } from '@corklight/core/knowledge/foods';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import type { WineStyle } from '@corklight/core/knowledge/styles';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import clamp from 'lodash/clamp';
import { memoizeByKey } from '../../../../server_core/memoizeByKey';
import { getProminence, isWellKnown } from '../../matching/prominence';
import type { CatalogEntry } from '../catalogEntry';
import { isBottleDetail, type TextMatch } from './textSearch';
import { listNameTokens } from './wineryNames';

/** What each property adds to a score, beside a text quality of about 1. */
const APPEAL_WEIGHTS = { tableWine: 0.1, beginnerPick: 0.04, everydayPrice: 0.2 };
/** Between these prices a wine loses its `everydayPrice` weight. */
const EVERYDAY_PRICE_USD = 25;
const LUXURY_PRICE_USD = 120;
/** Bounds the winery names that one query tokenizes. */
const MAX_WINERY_MATCH_COUNT = 2000;

function calculateAppeal(wine: CatalogEntry): number {
  const luxuryShare =
    Math.log(getWinePrice(wine).usd / EVERYDAY_PRICE_USD) /
    Math.log(LUXURY_PRICE_USD / EVERYDAY_PRICE_USD);
  const isTableWine = wine.type !== 'fortified' && (wine.abv ?? Infinity) > MAX_ALCOHOL_FREE_ABV;
  return (
    (isTableWine ? APPEAL_WEIGHTS.tableWine : 0) +
    (wine.curatedTier === 'beginner' ? APPEAL_WEIGHTS.beginnerPick : 0) +
    APPEAL_WEIGHTS.everydayPrice * (1 - clamp(luxuryShare, 0, 1))
  );
}

/**
 * Caches, by entry index, the ranking inputs that no query or rating changes. A broad query reads
 * them for most of the catalog.
 */
export class WineFeatures {
  readonly entries: CatalogEntry[];
  readonly prominences: number[];
  readonly areWellKnown: boolean[];
  readonly hasWellKnownWines: boolean;
  private readonly appeals: Float64Array;
  private readonly pricesUsd: Float64Array;
  private readonly styles: (WineStyle | undefined)[];
  private readonly pairedWines: (PairedWine | undefined)[];
  private readonly pairedWinesByKey = new Map<string, PairedWine>();
  private readonly getWineryPhrase = memoizeByKey((wineryName: string) =>
    listNameTokens(tokenizeName(wineryName)).join(' '),
  );

  constructor(entries: CatalogEntry[]) {
    this.entries = entries;
    this.prominences = entries.map(getProminence);
    this.areWellKnown = entries.map(isWellKnown);
    this.hasWellKnownWines = this.areWellKnown.includes(true);
    this.appeals = new Float64Array(entries.length);
    this.pricesUsd = new Float64Array(entries.length);
    this.styles = new Array(entries.length);
    this.pairedWines = new Array(entries.length);
  }

  /**
   * Returns the well-known `matches`, or all if there is none. These decide what a query means, so
   * that a bulk import does not change it.
   */
  selectDecisiveMatches(matches: TextMatch[]): TextMatch[] {
    const wellKnownMatches = matches.filter(match => this.areWellKnown[match.itemIndex]);
    return wellKnownMatches.length > 0 ? wellKnownMatches : matches;
  }

  /** Returns the positions of the `matches` whose winery's name is `tokens`, but for generic words. */
  listWineryPositions(tokens: string[], matches: TextMatch[]): number[] {
    if (matches.length > MAX_WINERY_MATCH_COUNT) {
      return [];
    }
    const phrase = listNameTokens(tokens.filter(token => !isBottleDetail(token))).join(' ');
    return [...matches.keys()].filter(
      position =>
        this.getWineryPhrase(this.entries[matches[position].itemIndex].wineryName) === phrase,
    );
  }

  /** How well the wine suits an everyday purchase. */
  getAppeal(index: number): number {
    return (this.appeals[index] ||= calculateAppeal(this.entries[index]));
  }

  getPriceUsd(index: number): number {
    return (this.pricesUsd[index] ||= getWinePrice(this.entries[index]).usd);
  }

  getStyle(index: number): WineStyle {
    return (this.styles[index] ??= getWineStyle(this.entries[index]));
  }

  /** Wines that suit every meal equally share one object, so that a query computes their fit once. */
  getPairedWine(index: number): PairedWine {
    return (this.pairedWines[index] ??= this.internPairedWine(index));
  }

  private internPairedWine(index: number): PairedWine {
    const wine = this.entries[index];
    const style = this.getStyle(index);
    // The taste of a wine from a bulk source is estimated from its style.
    const { type, taste } = this.areWellKnown[index] ? { type: wine.type, taste: wine } : style;
    const { sweetness, acidity, tannin, body } = taste;
    const key = `${style.id} ${type} ${sweetness} ${acidity} ${tannin} ${body}`;
    let pairedWine = this.pairedWinesByKey.get(key);
    if (!pairedWine) {
      pairedWine = { styleId: style.id, type, sweetness, acidity, tannin, body };
      this.pairedWinesByKey.set(key, pairedWine);
    }
    return pairedWine;
  }
}
