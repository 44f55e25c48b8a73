import type { Request } from '@playwright/test';

import { createRequestWithOffers, THREE_OFFERS } from '@/testing/offers';

import type { AppPage } from './support/AppPage';
import { expect, test } from './support/fixtures';
import { LIST_PAGE_SIZE, serveLongList } from './support/longList';

const MAX_CALLS_PER_SCREEN = 2;
const LIST_LENGTH = 1000;

/** The tab prefetch is the last call of start-up. */
async function openAndWaitForStartup(app: AppPage, ...options: Parameters<AppPage['open']>) {
  const prefetch = app.page.waitForResponse(/\/v1\/appointments\?period=past/);
  await app.open(...options);
  await prefetch;
}

/** Returns the JSON calls made from pressing `button` until `expectedText` is drawn. */
async function listCallsToOpen(app: AppPage, button: RegExp, expectedText: string | RegExp) {
  const paths: string[] = [];
  function recordCall(request: Request) {
    const { pathname } = new URL(request.url());
    if (request.method() === 'GET' && /^\/v1\/(?!uploads)/.test(pathname)) paths.push(pathname);
  }
  app.page.on('request', recordCall);
  await app.getButton(button).first().click();
  await expect(app.getText(expectedText).first()).toBeVisible();
  app.page.off('request', recordCall);
  return paths;
}

test('a request and a profile each open with at most two calls', async ({ app, testApi }) => {
  const { client } = await createRequestWithOffers(testApi, THREE_OFFERS);
  await openAndWaitForStartup(app, '/', client);

  const requestCalls = await listCallsToOpen(app, /3 offers from/, 'Lowest price');
  const profileCalls = await listCallsToOpen(app, /^Sofia Nikolaou/, 'Colourist for eleven years.');

  expect(requestCalls.length).toBeLessThanOrEqual(MAX_CALLS_PER_SCREEN);
  expect(profileCalls.length).toBeLessThanOrEqual(MAX_CALLS_PER_SCREEN);
});

test('a screen seen before is drawn while the server does not answer', async ({
  app,
  page,
  testApi,
}) => {
  const { client } = await createRequestWithOffers(testApi, THREE_OFFERS);
  await app.open('/', client);
  await listCallsToOpen(app, /3 offers from/, 'Lowest price');
  await app.getButton('Back').click();
  await page.route(`${testApi.url}/v1/**`, () => {});

  await app.getButton(/3 offers from/).click();

  await expect(app.getText('Lowest price')).toBeVisible({ timeout: 5000 });
});

test('a list of 1,000 requests keeps only a window of rows', async ({ app, page, testApi }) => {
  const client = await testApi.createClient();
  await serveLongList(page, await testApi.createRequest(client), LIST_LENGTH);
  await app.open('/earlier-requests', client);
  await app.getText('Row 1').hover();

  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(app.getText(`Row ${LIST_LENGTH}`)).toBeAttached({ timeout: 100 });
  }).toPass({ intervals: [0] });

  expect(await page.getByText(/^Row \d+$/).count()).toBeLessThan(LIST_PAGE_SIZE);
});
