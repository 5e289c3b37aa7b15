/** The part of a TanStack Query result that QueryView reads. */
export interface QueryState<Data> {
  data: Data | undefined;
  error: unknown;
  refetch(): unknown;
}
