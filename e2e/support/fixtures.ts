import { test as base, expect, type Page } from '@playwright/test';

import { startDevServer } from '@/testing/devServer';
import { START_TIME, TestApi } from '@/testing/TestApi';
import { synchronizeClock } from '@/utils/clock';

import { AppPage, type DeviceSettings } from './AppPage';

type TestFixtures = {
  testApi: TestApi;
  app: AppPage;
  /** A second device, with storage of its own. */
  otherApp: AppPage;
};

async function preparePage(page: Page, baseURL: string | undefined) {
  const errors: Error[] = [];
  page.on('pageerror', (error) => errors.push(error));
  // Against a running Metro, a file saved meanwhile must not reload the page.
  await page.routeWebSocket(
    (url) => url.port === new URL(baseURL ?? '').port,
    () => {},
  );
  return errors;
}

/** Each worker has its own server, and each test creates the accounts that it needs. */
export const test = base.extend<TestFixtures, DeviceSettings & { workerApi: TestApi }>({
  language: ['en', { option: true, scope: 'worker' }],
  fontScale: [1, { option: true, scope: 'worker' }],
  hasFixedStartTime: [true, { option: true, scope: 'worker' }],
  workerApi: [
    async ({ hasFixedStartTime }, provide) => {
      const startTime = hasFixedStartTime ? START_TIME : undefined;
      const server = await startDevServer({ hasDemoData: false, startTime });
      await provide(await TestApi.connect(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  testApi: async ({ workerApi, hasFixedStartTime }, provide) => {
    if (hasFixedStartTime) {
      await workerApi.setClock(START_TIME);
      // Sets the date that `getTomorrow` counts from.
      synchronizeClock(START_TIME);
    }
    await provide(workerApi);
  },
  app: async ({ page, baseURL, testApi, language, fontScale, hasFixedStartTime }, provide) => {
    const errors = await preparePage(page, baseURL);
    await provide(new AppPage(page, testApi, { language, fontScale, hasFixedStartTime }));
    expect(errors).toEqual([]);
  },
  otherApp: async (
    { browser, baseURL, testApi, language, fontScale, hasFixedStartTime },
    provide,
  ) => {
    const page = await browser.newPage();
    const errors = await preparePage(page, baseURL);
    await provide(new AppPage(page, testApi, { language, fontScale, hasFixedStartTime }));
    await page.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
