import { createTestPhone, TEST_CARD } from '@punnet/dev/testing';
import { cardRoutes } from '@punnet/domain/card';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useApiCache, useApiQuery } from './apiQueries';
import { loadRuntime, RuntimeContext } from './runtime';

const RESPONSE_DELAY_MS = 200;

it('fetches again when a query is invalidated during its first request', async () => {
  const phone = await createTestPhone();
  const runtime = await loadRuntime(phone.services);
  let points = 0;
  phone.api.handle(cardRoutes.getCard, async () => {
    const card = { ...TEST_CARD, points };
    await new Promise(resolve => setTimeout(resolve, RESPONSE_DELAY_MS));
    return card;
  });
  const wrapper = ({ children }) => (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={runtime.queryCache.client}>{children}</QueryClientProvider>
    </RuntimeContext>
  );
  const { result } = renderHook(
    () => ({ card: useApiQuery(cardRoutes.getCard, {}).data, apiCache: useApiCache() }),
    { wrapper },
  );
  await act(() => jest.advanceTimersByTimeAsync(RESPONSE_DELAY_MS / 2));

  points = 20;
  await act(async () => void result.current.apiCache.invalidate(cardRoutes.getCard));

  await waitFor(() => expect(result.current.card?.points).toBe(20));
});
