import { normalizeText } from '@corklight/core/text';
import uniqBy from 'lodash/uniqBy';
import { recentSearchesFormat } from './formats/recentSearches';
import { createPersistedStore } from './persistence';

const MAX_RECENT_SEARCHES = 8;

export const useRecentSearchStore = createPersistedStore(recentSearchesFormat, { searches: [] });

export function addRecentSearch(text: string): void {
  if (text.trim() !== '') {
    useRecentSearchStore.setState(({ searches }) => ({
      searches: uniqBy([text.trim(), ...searches], normalizeText).slice(0, MAX_RECENT_SEARCHES),
    }));
  }
}

export function clearRecentSearches(): void {
  useRecentSearchStore.setState({ searches: [] });
}
