import { test as base, expect, type Page } from '@playwright/test';

import { startDevServer } from '@/testing/devServer';
import { TestApi } from '@/testing/TestApi';

import { AppPage, type DeviceSettings } from './AppPage';

export type Options = DeviceSettings & { hasDemoData: boolean };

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
export const test = base.extend<TestFixtures, Options & { workerApi: TestApi }>({
  language: ['en', { option: true, scope: 'worker' }],
  fontScale: [1, { option: true, scope: 'worker' }],
  hasDemoData: [false, { option: true, scope: 'worker' }],
  workerApi: [
    async ({ hasDemoData }, provide) => {
      const server = await startDevServer({ hasDemoData });
      await provide(await TestApi.connect(server.url));
      await server.stop();
    },
    { scope: 'worker', timeout: 90_000 },
  ],
  testApi: async ({ workerApi }, provide) => {
    await provide(workerApi);
    await workerApi.setClock(new Date());
  },
  app: async ({ page, baseURL, testApi, language, fontScale }, provide) => {
    const errors = await preparePage(page, baseURL);
    await provide(new AppPage(page, testApi, { language, fontScale }));
    expect(errors).toEqual([]);
  },
  otherApp: async ({ browser, baseURL, testApi, language, fontScale }, provide) => {
    const page = await browser.newPage();
    const errors = await preparePage(page, baseURL);
    await provide(new AppPage(page, testApi, { language, fontScale }));
    await page.close();
    expect(errors).toEqual([]);
  },
});

export { expect };
