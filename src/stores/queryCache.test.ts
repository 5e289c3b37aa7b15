import { MutationObserver } from '@tanstack/react-query';
import { RequestTimeoutError } from '../api/requestTimeoutError';
import { queryClient } from './queryCache';

afterAll(() => queryClient.clear());

test('a write that is committed after its timeout invalidates the cached queries', async () => {
  queryClient.setQueryData(['isFavorite'], false);
  const error = new RequestTimeoutError(Promise.resolve());
  const mutationFn = () => Promise.reject(error);
  const observer = new MutationObserver(queryClient, { mutationFn, gcTime: Infinity });
  await expect(observer.mutate()).rejects.toBe(error);
  expect(queryClient.getQueryState(['isFavorite']).isInvalidated).toBe(true);
});
