import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getAccountStorageKey } from '@/store';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

test('a start with an offline copy reads a list of the first screen once', async () => {
  const client = await testApi.createClient();
  await renderApp({ actor: client });
  const cacheKey = getAccountStorageKey(client.user.id, 'apiCache');
  await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain('listStylist'));
  screen.unmount();
  await waitForQueries();
  const fetchSpy = jest.spyOn(globalThis, 'fetch');
  const countCalls = (path: string) =>
    fetchSpy.mock.calls.filter(([request]) => (request as Request).url?.includes(path)).length;

  await renderApp({ actor: client });

  // The past appointments are the last list of the start-up.
  await waitFor(() => expect(countCalls('period=past')).toBeGreaterThan(0));
  await waitFor(() => expect(countCalls('/v1/me/stylists')).toBe(1));
});
