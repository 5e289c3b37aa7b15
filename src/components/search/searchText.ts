export const SEARCH_LABEL = 'Search wines, tastes, dishes';
