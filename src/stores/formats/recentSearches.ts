import { z } from 'zod';

export const recentSearchesFormat = {
  name: 'recentSearches',
  schema: z.object({ searches: z.array(z.string()) }),
};
