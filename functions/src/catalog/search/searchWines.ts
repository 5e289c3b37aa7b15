import { getWinePrice } from '@corklight/core/advice/price';
import type { QueryReading, SearchFilters } from '@corklight/core/catalog';
import { getWineStyle } from '@corklight/core/knowledge/resolveStyle';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import type { Postings } from '../../matching/postings';
import type { CatalogEntry } from '../catalogEntry';
import { compareSortKeys, selectPage, selectTop } from '../paging';
import { createQueryInterpreter, type Interpretation } from './interpretQuery';
import { parsePrice } from './parsePrice';
import {
  rankByDescription,
  rankByName,
  rankByRating,
  rankByTierAverage,
  type RankedWine,
  type WineMatch,
} from './rankWines';
import { findTypedPrefix, type TextMatch } from './textSearch';

export interface WineQuery {
  /** An empty text matches everything. */
  text: string;
  filters?: SearchFilters;
  cursor?: string | null;
}

export interface WinePage {
  wines: CatalogEntry[];
  totalCount: number;
  nextCursor: string | null;
  reading: QueryReading;
}

function passesFilters(wine: CatalogEntry, filters: SearchFilters): boolean {
  const { type, country, wineryId, styleId, maxPriceUsd, tierRating } = filters;
  return (
    (!type || wine.type === type) &&
    (!country || wine.country === country) &&
    (!wineryId || wine.wineryId === wineryId) &&
    (!styleId || getWineStyle(wine).path.includes(styleId)) &&
    (!maxPriceUsd || getWinePrice(wine).usd <= maxPriceUsd) &&
    (!tierRating || wine.ratingByTier[tierRating.tier].avg >= tierRating.minAverage)
  );
}

function rankMatches(
  text: string,
  matches: WineMatch[],
  { isName, getSpelling, meal }: Interpretation,
): RankedWine[] {
  if (!/[\p{L}\p{N}]/u.test(text)) {
    return text.trim() === '' ? rankByRating(matches) : [];
  }
  return isName ? rankByName(matches, getSpelling) : rankByDescription(matches, meal?.foods ?? []);
}

export function createWineSearch(entries: CatalogEntry[], titles: Postings, contexts: Postings) {
  const interpretQuery = createQueryInterpreter(entries, titles, contexts);

  function toWineMatch({ itemIndex, quality, titleCoverage, isClosest }: TextMatch): WineMatch {
    return { wine: entries[itemIndex], itemIndex, quality, titleCoverage, isClosest };
  }

  return ({ text, filters = {}, cursor }: WineQuery): WinePage => {
    const { priceTrait, remainingText } = parsePrice(text);
    const tokens = tokenizeName(remainingText);
    const interpretation = interpretQuery(tokens, findTypedPrefix(remainingText));
    const traits = compact([...interpretation.traits, priceTrait]);
    const isEligible = (wine: CatalogEntry) =>
      passesFilters(wine, filters) && traits.every(trait => trait.isTrueOf(wine));
    const matches = interpretation.matches
      .filter(match => isEligible(entries[match.itemIndex]))
      .map(toWineMatch);
    const results = rankMatches(text, matches, interpretation);

    const [bestResult] = selectTop(results, 1, compareSortKeys);
    const spelling = bestResult ? interpretation.getSpelling(bestResult.match.itemIndex) : tokens;
    const reading = {
      traits: uniq(traits.map(trait => trait.label)),
      meal: interpretation.meal?.text ?? null,
      correctedText: isEqual(spelling, tokens) ? null : spelling.join(' '),
      ignoredWords: interpretation.ignoredTokens,
    };

    const tier = filters.tierRating?.tier;
    const { items, ...page } = selectPage(
      tier
        ? rankByTierAverage(
            results.map(result => result.match),
            tier,
          )
        : results,
      cursor,
    );
    return { wines: items, ...page, reading };
  };
}
