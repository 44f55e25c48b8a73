import { waitFor } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';

import { dropRequests } from '@/testing/faults';
import { renderApp, testApi } from '@/testing/renderApp';

test('opening the app registers the time zone of the device', async () => {
  const client = await testApi.createClient();
  // A request that is sent has its body consumed.
  const registrations = dropRequests('PUT /v1/me/time-zone');

  await renderApp({ path: '/client/settings', actor: client });

  await waitFor(() => expect(registrations).toHaveLength(1));
  expect(await registrations[0]!.json()).toEqual({ timeZone: getCalendars()[0].timeZone });
});
