import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { Options } from './e2e/support/fixtures';

const EXPORTED_PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8083);

// With PREVIEW_URL, the tests use a running preview, such as that of `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

const SCREENSHOT_VARIANTS = [
  { language: 'en', viewport: { width: 390, height: 844 } },
  { language: 'el', viewport: { width: 360, height: 640 } },
  { language: 'nl', viewport: { width: 360, height: 640 } },
] as const;

const screenshotProjects = SCREENSHOT_VARIANTS.flatMap(({ language, viewport }) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `${language}-${colorScheme}`,
    testMatch: 'screenshots/*.ts',
    timeout: 300_000,
    use: {
      language,
      locale: language,
      viewport,
      colorScheme,
      hasDemoData: true,
      deviceScaleFactor: 2,
    },
  })),
);

export default defineConfig<object, Options>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    timezoneId: 'Europe/Athens',
    // A click during a sheet's opening animation would scroll its container.
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath:
        process.env.CHROMIUM_PATH ??
        execFileSync('which', ['chromium'], { encoding: 'utf8' }).trim(),
    },
  },
  projects: [
    { name: 'e2e', testMatch: '*.test.ts' },
    { name: 'benchmark', testMatch: '*.benchmark.ts' },
    ...screenshotProjects,
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
        port: EXPORTED_PREVIEW_PORT,
      },
});
