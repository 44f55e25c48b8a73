import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { cp, rm } from 'node:fs/promises';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';
import { createInstance } from 'i18next';

import { createDataDirectory, startDevServer } from '@/testing/devServer';
import { START_TIME, TestApi } from '@/testing/TestApi';
import { synchronizeClock } from '@/utils/clock';

import { findBrokenWords } from './brokenWords';
import { expect, test as base } from './fixtures';

const SERVER_OPTIONS = { hasDemoData: true, startTime: START_TIME, isClockFrozen: true };
const SETTLE_DELAY_MS = 500;
// Markup is the same in every language and size; contrast depends on the theme.
const AXE_PROJECTS = ['en-light', 'en-dark'];

type ScreenshotFixtures = {
  /** Translates a key such as `auth:welcome.title` into the project's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Saves `screenshots/<project>/<name>.png`, and fails on a broken word or a serious axe violation. */
  capture: (name: string) => Promise<void>;
};

function readTranslations(language: string) {
  const directory = path.join('src/i18n/locales', language);
  const fileNames = readdirSync(directory).filter((name) => name.endsWith('.json'));
  return Object.fromEntries(
    fileNames.map((name) => [
      path.parse(name).name,
      JSON.parse(readFileSync(path.join(directory, name), 'utf8')),
    ]),
  );
}

/** Returns a function that resolves once `page` has loaded no uploaded image for `SETTLE_DELAY_MS`. */
function trackImageRequests(page: Page) {
  const runningRequests = new Set<Request>();
  let startedCount = 0;
  page.on('request', (request) => {
    if (!request.url().includes('/v1/uploads/')) return;
    runningRequests.add(request);
    startedCount++;
  });
  page.on('requestfinished', (request) => runningRequests.delete(request));
  page.on('requestfailed', (request) => runningRequests.delete(request));
  page.on('domcontentloaded', () => runningRequests.clear());

  return async function waitForImages() {
    let countBeforeDelay;
    do {
      await expect.poll(() => runningRequests.size).toBe(0);
      countBeforeDelay = startedCount;
      await page.waitForTimeout(SETTLE_DELAY_MS);
    } while (startedCount !== countBeforeDelay);
  };
}

/** Playwright's scroll into view also scrolls a sheet's container, which a user cannot scroll. */
function resetSheetScrollOffsets() {
  for (const element of document.querySelectorAll('[role=dialog] *')) {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

async function findAxeViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
}

/** Each test has its own copy of the demo data and a frozen clock, so that its captures repeat. */
export const test = base.extend<ScreenshotFixtures, { demoDataDirectory: string }>({
  demoDataDirectory: [
    async ({ language }, provide, { project, parallelIndex }) => {
      // Later workers of the run reuse it. Playwright empties `outputDir` before each run.
      const dataDirectory = path.join(project.outputDir, `demo-data-${language}-${parallelIndex}`);
      if (!existsSync(dataDirectory)) {
        const options = { ...SERVER_OPTIONS, dataDirectory, demoLanguage: language };
        await (await startDevServer(options)).stop();
      }
      await provide(dataDirectory);
    },
    { scope: 'worker', timeout: 180_000 },
  ],
  testApi: async ({ demoDataDirectory }, provide) => {
    const dataDirectory = await createDataDirectory();
    await cp(demoDataDirectory, dataDirectory, { recursive: true });
    const server = await startDevServer({ ...SERVER_OPTIONS, dataDirectory });
    const testApi = await TestApi.connect(server.url, START_TIME);
    let accountCount = 0;
    testApi.createEmailAddress = () => `account${++accountCount}@example.com`;
    synchronizeClock(START_TIME);
    await provide(testApi);
    await server.stop();
    await rm(dataDirectory, { recursive: true });
  },
  t: async ({ language }, provide) => {
    const t = await createInstance().init({
      lng: language,
      resources: { [language]: readTranslations(language) },
      defaultNS: 'common',
      interpolation: { escapeValue: false },
    });
    await provide(t as ScreenshotFixtures['t']);
  },
  capture: async ({ page }, provide, { project }) => {
    const waitForImages = trackImageRequests(page);
    // Waits for the guard to end, because each retry of an intercepted click scrolls the screen.
    await page.addLocatorHandler(page.getByTestId('closing-guard').first(), async () => {});
    await provide(async (name) => {
      await waitForImages();
      await page.evaluate(resetSheetScrollOffsets);
      await page.screenshot({
        path: `screenshots/${project.name}/${name}.png`,
        animations: 'disabled',
      });
      expect.soft(await page.evaluate(findBrokenWords), `broken words in ${name}`).toEqual([]);
      if (!AXE_PROJECTS.includes(project.name)) return;
      expect.soft(await findAxeViolations(page), `axe violations in ${name}`).toEqual([]);
    });
  },
});

export { expect };
