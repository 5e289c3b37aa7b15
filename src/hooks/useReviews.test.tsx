import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook } from '@testing-library/react-native';
import { queryClient } from '../stores/queryCache';
import { useSaveReview } from './useReviews';

jest.mock('../api/reviews', () => ({
  postReview: async wineId => ({ review: { id: 'review', wineId } }),
}));
jest.mock('../device/deviceRegistry', () => ({ getDevice: () => ({ playHaptic: jest.fn() }) }));
jest.mock('../stores/tokens', () => ({ claimTokens: jest.fn() }));
jest.useFakeTimers();

function QueryProvider({ children }) {
  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}

test('a posted review clears the version of the favorites, whose averages it can change', async () => {
  const queryKey = ['recentFavorites', 'ana'];
  queryClient.setQueryData(queryKey, { wines: [], version: '1' });
  const { result } = renderHook(() => useSaveReview('ana', 'malbec'), { wrapper: QueryProvider });
  await act(() => result.current.mutateAsync({ stars: 5, text: 'Smooth and fruity.' }));
  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    isInvalidated: true,
    data: { version: null },
  });
});
