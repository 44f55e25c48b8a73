import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';

import { getAccountStorageKey } from '@/store';
import { recordRequests } from '@/testing/faults';
import { createRequestWithOffers } from '@/testing/offers';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

test('a start with an offline copy and a new offer repeats no read', async () => {
  const { client } = await createRequestWithOffers(testApi, [{ displayName: 'Nikos Pappas' }]);
  await renderApp({ actor: client });
  const cacheKey = getAccountStorageKey(client.user.id, 'apiCache');
  await waitFor(async () => expect(await AsyncStorage.getItem(cacheKey)).toContain('listStylist'));
  screen.unmount();
  await waitForQueries();
  const requests = recordRequests('GET /v1/(requests|me/stylists)');
  const appointmentRequests = recordRequests('GET /v1/appointments');

  await renderApp({ actor: client });

  // The past appointments are the last list of the start-up.
  await waitFor(() => expect(appointmentRequests.map(({ url }) => url).join()).toContain('past'));
  const paths = requests.map(({ url }) => new URL(url).pathname);
  expect(paths.sort()).toEqual(['/v1/me/stylists', '/v1/requests']);
});
