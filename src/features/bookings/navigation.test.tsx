import { screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { delayRoute, recordRequests } from '@/testing/faults';
import { pressButton, pressControl } from '@/testing/interactions';
import { createRequestWithOffers } from '@/testing/offers';
import { renderApp, testApi, waitForQueries } from '@/testing/renderApp';

const MAX_CALLS_PER_SCREEN = 2;
const ANY_READ = 'GET /v1/.+';

async function openHome() {
  const { client } = await createRequestWithOffers(testApi, [{ displayName: 'Sofia Nikolaou' }]);
  const prefetches = recordRequests('GET /v1/appointments');
  await renderApp({ actor: client });
  // The prefetch of the Past list is the last call of start-up.
  await waitFor(() => expect(prefetches.at(-1)?.url).toContain('period=past'));
  await waitForQueries();
}

async function openRequest() {
  await pressButton(/1 offer/);
  await screen.findByLabelText('Accept offer from Sofia Nikolaou');
}

async function openProfile() {
  await pressControl(/^Sofia Nikolaou/);
  await screen.findByText('Colourist for eleven years.');
}

test('a request opens with at most two calls', async () => {
  await openHome();
  const requests = recordRequests(ANY_READ);

  await openRequest();

  expect(requests.length).toBeLessThanOrEqual(MAX_CALLS_PER_SCREEN);
});

test('a profile opens with at most two calls', async () => {
  await openHome();
  await openRequest();
  const requests = recordRequests(ANY_READ);

  await openProfile();

  expect(requests.length).toBeLessThanOrEqual(MAX_CALLS_PER_SCREEN);
});

test('a visited screen renders from the cache while the server does not respond', async () => {
  await openHome();
  await openRequest();
  await pressButton('Back');
  const { release } = delayRoute(ANY_READ);

  await pressButton(/1 offer/);

  expect(await screen.findByLabelText('Accept offer from Sofia Nikolaou')).toBeVisible();
  release();
});

test('booking from a profile ends at home with no screen to go back to', async () => {
  await openHome();
  await openRequest();
  await openProfile();
  await pressButton('Accept offer from Sofia Nikolaou');
  await pressButton('Book for €40');

  await pressButton('Done');

  await screen.findByText(/^Next appointment/);
  expect(router.canGoBack()).toBe(false);
});

test('opening a request clears the count of its new offers on the home screen', async () => {
  await openHome();
  await screen.findByText('1 new');

  await openRequest();

  await waitFor(() =>
    expect(screen.queryByText('1 new', { includeHiddenElements: true })).not.toBeOnTheScreen(),
  );
});
