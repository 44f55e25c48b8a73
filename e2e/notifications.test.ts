import type { SignedIn } from '@/api/generated';
import { CITY_CENTERS } from '@/testing/TestApi';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';

const PUSH_TIMEOUT_MS = 10_000;
const LATITUDE_DEGREES_PER_KM = 1 / 111.2;

/** Resolves once the server has accepted the socket's handshake. */
async function openConnected(app: AppPage, path: string, actor: SignedIn) {
  const connection = app.page
    .waitForEvent('websocket', { predicate: (s) => s.url().includes('socket.io'), timeout: 60_000 })
    .then(async (socket) => {
      await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
      return socket;
    });
  await app.open(path, actor);
  return connection;
}

test('acceptance check 2: nearby push', async ({ app, page, testApi }) => {
  const description = 'A bob with a soft fringe.';
  const client = await testApi.createClient();
  await openConnected(app, '/professional/nearby', await testApi.createProfessional());
  await app.getButton('Turn on notifications').click();
  await expect(app.getButton('Turn on notifications')).toBeHidden();

  const request = await testApi.createRequest(client, { description });

  const banner = page.getByTestId('notification-banner');
  await expect(banner).toBeVisible({ timeout: PUSH_TIMEOUT_MS });
  await expect(app.getText(description)).toBeVisible();
  await banner.click();
  await expect(page).toHaveURL(`/nearby/${request.id}`);
});

test('acceptance check 3: out of range', async ({ app, page, testApi }) => {
  const distantCenter = {
    ...CITY_CENTERS.GR,
    lat: CITY_CENTERS.GR.lat + 40 * LATITUDE_DEGREES_PER_KM,
  };
  const client = await testApi.createClient();
  const professional = await testApi.createProfessional({
    profile: { areaLat: distantCenter.lat, areaLng: distantCenter.lng },
  });
  await openConnected(app, '/professional/nearby', professional);

  await testApi.createRequest(client, { description: 'Out of range.' });
  // Requests are announced in order, so this one's push shows that the first has been handled.
  const inRange = await testApi.createRequest(client, {
    description: 'In range.',
    ...distantCenter,
  });

  await expect
    .poll(async () =>
      (await testApi.listPushes(professional)).flatMap(({ data }) => data.requestId ?? []),
    )
    .toEqual([inRange.id]);
  await expect(app.getText('In range.')).toBeVisible();
  await expect(page.getByText('Out of range.')).toHaveCount(0);
});
