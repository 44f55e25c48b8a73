import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import AxeBuilder from '@axe-core/playwright';
import type { Page, Request } from '@playwright/test';
import { createInstance } from 'i18next';

import { expect, test as base } from './fixtures';

const SETTLE_DELAY_MS = 500;
// Markup is the same in every language and size; contrast depends on the theme.
const AXE_PROJECTS = ['en-light', 'en-dark'];

type ScreenshotFixtures = {
  /** Translates a key such as `auth:welcome.title` into the project's language. */
  t: (key: string, values?: Record<string, unknown>) => string;
  /** Saves `screenshots/<project>/<name>.png`, and fails on a serious accessibility violation. */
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

/** Returns the live set of uploaded images that `page` is still downloading. */
function trackImageRequests(page: Page) {
  const requests = new Set<Request>();
  page.on('request', (request) => {
    if (request.url().includes('/v1/uploads/')) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
  return requests;
}

/** Playwright's scroll into view also scrolls a sheet's container, which a user cannot scroll. */
function resetSheetScrollOffsets() {
  for (const element of document.querySelectorAll('[role=dialog] *')) {
    if (getComputedStyle(element).overflowY === 'hidden') element.scrollTop = 0;
  }
}

export const test = base.extend<ScreenshotFixtures>({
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
    const imageRequests = trackImageRequests(page);
    await provide(async (name) => {
      await expect.poll(() => imageRequests.size).toBe(0);
      await page.waitForTimeout(SETTLE_DELAY_MS);
      await page.evaluate(resetSheetScrollOffsets);
      await page.screenshot({ path: `screenshots/${project.name}/${name}.png` });
      if (!AXE_PROJECTS.includes(project.name)) return;
      const { violations } = await new AxeBuilder({ page }).analyze();
      const findings = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .flatMap(({ id, nodes }) =>
          nodes.map(({ html }) => `${name}: ${id}: ${html.slice(0, 200)}`),
        );
      expect.soft(findings).toEqual([]);
    });
  },
});

export { expect };
