export const SEARCH_LABEL = 'Search wines, grapes, places';
