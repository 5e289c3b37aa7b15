import { getWinePrice } from '@corklight/core/advice/price';
import type { QueryReading, SearchFilters } from '@corklight/core/catalog';
import { getWineStyle, resolveStyle } from '@corklight/core/knowledge/resolveStyle';
import { tokenizeName } from '@corklight/core/names/tokenizeName';
import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import uniq from 'lodash/uniq';
import type { Postings } from '../../matching/postings';
import type { WineIndex } from '../../matching/wineIndex';
import { expandInitials } from '../../matching/wineryInitials';
import type { CatalogEntry } from '../catalogEntry';
import { selectPage, selectTopPositions } from '../paging';
import { createQueryInterpreter, type Interpretation } from './interpretQuery';
import { createCheapTrait, parsePrice } from './parsePrice';
import { rankByDescription } from './rankByDescription';
import { rankByName } from './rankByName';
import { rankByRating, rankByTierAverage, type WineRanking } from './rankWines';
import { findTypedPrefix, type TextMatch } from './textSearch';
import type { Trait } from './traits';
import { WineFeatures } from './wineFeatures';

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

const STYLE_SAMPLE_SIZE = 10;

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
  features: WineFeatures,
  text: string,
  matches: TextMatch[],
  interpretation: Interpretation,
  budgetUsd: number | null,
): WineRanking {
  const { isName, getSpelling, meal } = interpretation;
  if (matches.length === 0 || !/[\p{L}\p{N}]/u.test(text)) {
    return rankByRating(features, text.trim() === '' ? matches : []);
  }
  if (isName) {
    return rankByName(features, matches, getSpelling);
  }
  const style = meal ? null : resolveStyle({ name: getSpelling(matches[0].itemIndex).join(' ') });
  const isSpecific = style && (style.region !== '' || style.grapes.length > 0);
  return rankByDescription(features, matches, {
    foods: meal?.foods ?? [],
    styleId: isSpecific ? style.id : undefined,
    budgetUsd,
  });
}

export function createWineSearch(entries: CatalogEntry[], titles: WineIndex, contexts: Postings) {
  const features = new WineFeatures(entries);
  const interpretQuery = createQueryInterpreter(features, titles.postings, contexts);

  function filterByTraits(candidates: TextMatch[], traits: Trait[]): TextMatch[] {
    return traits.reduce(
      (remaining, trait) => remaining.filter(match => trait.isTrueOf(entries[match.itemIndex])),
      candidates,
    );
  }

  function omitUnmetPurposes(traits: Trait[], candidates: TextMatch[]): Trait[] {
    const isUnmet =
      traits.some(trait => trait.isPurpose) &&
      filterByTraits(features.selectDecisiveMatches(candidates), traits).length === 0;
    return isUnmet ? traits.filter(trait => !trait.isPurpose) : traits;
  }

  return ({ text, filters = {}, cursor }: WineQuery): WinePage => {
    const { priceTrait: statedPriceTrait, isRelative, remainingText } = parsePrice(text);
    const tokens = expandInitials(tokenizeName(remainingText), titles);
    const interpretation = interpretQuery(tokens, findTypedPrefix(remainingText));
    const priceTrait = isRelative
      ? createCheapTrait(
          features
            .selectDecisiveMatches(interpretation.matches)
            .map(match => features.getPriceUsd(match.itemIndex)),
        )
      : statedPriceTrait;
    const candidates = interpretation.matches.filter(match =>
      passesFilters(entries[match.itemIndex], filters),
    );
    const traits = omitUnmetPurposes(compact([...interpretation.traits, priceTrait]), candidates);
    const matches = filterByTraits(candidates, traits);
    const usesBudget =
      tokens.length > 0 &&
      !interpretation.isName &&
      !priceTrait &&
      !filters.maxPriceUsd &&
      !filters.tierRating;
    const budgetUsd = (usesBudget && filters.budgetUsd) || null;
    const ranking = rankMatches(features, text, matches, interpretation, budgetUsd);

    const bestIndexes = selectTopPositions(ranking, STYLE_SAMPLE_SIZE).map(
      position => ranking.matches[position].itemIndex,
    );
    const styles = bestIndexes
      .map(index => features.getStyle(index))
      .filter(style => style.parentId);
    const spelling = bestIndexes.length > 0 ? interpretation.getSpelling(bestIndexes[0]) : tokens;
    const reading = {
      traits: uniq(traits.map(trait => trait.label)),
      meal: interpretation.meal?.text ?? null,
      correctedText: isEqual(spelling, tokens) ? null : spelling.join(' '),
      ignoredWords: interpretation.ignoredTokens,
      styleIds: traits.length > 0 ? uniq(styles.map(style => style.id)) : null,
      priceRange: priceTrait?.priceRange ?? null,
      isBudgetFirst:
        budgetUsd !== null &&
        ranking.matches.some(match => features.getPriceUsd(match.itemIndex) <= budgetUsd),
    };

    const tier = filters.tierRating?.tier;
    const { items, ...page } = selectPage(
      tier ? rankByTierAverage(ranking.items, tier) : ranking,
      cursor,
    );
    return { wines: items, ...page, reading };
  };
}
