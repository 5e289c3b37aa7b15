import { z } from 'zod';

/** `data` is validated when it is restored; see persistedQueries.ts. */
const storedQuerySchema = z.object({
  queryKey: z.array(z.unknown()).readonly(),
  data: z.unknown(),
  updatedAt: z.number(),
});
export type StoredQuery = z.infer<typeof storedQuerySchema>;

const version1Schema = z.object({
  clientState: z.object({
    queries: z.array(
      z.object({
        queryKey: z.array(z.unknown()),
        state: z.object({ data: z.unknown(), dataUpdatedAt: z.number() }),
      }),
    ),
  }),
});

function splitWineList({ data, updatedAt }: StoredQuery): StoredQuery[] {
  const wines = z.array(z.looseObject({ id: z.string() })).parse(data);
  return wines.map(wine => ({ queryKey: ['wine', wine.id], data: wine, updatedAt }));
}

/** Version 1 is TanStack Query's dehydrated state, with wines cached by list. */
function migrateVersion1(content: unknown) {
  const queries = version1Schema
    .parse(content)
    .clientState.queries.flatMap(({ queryKey, state }) => {
      const query = { queryKey, data: state.data, updatedAt: state.dataUpdatedAt };
      return queryKey[0] === 'wineSummaries' ? splitWineList(query) : [query];
    });
  return { queries };
}

export const queryCacheFormat = {
  name: 'queryCache',
  schema: z.object({ queries: z.array(storedQuerySchema) }),
  migrations: [migrateVersion1],
};
