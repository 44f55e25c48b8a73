import { execFileSync } from 'node:child_process';

import { defineConfig } from '@playwright/test';

import type { DeviceSettings } from './e2e/support/AppPage';

const EXPORTED_PREVIEW_PORT = Number(process.env.PREVIEW_PORT ?? 8083);

// With PREVIEW_URL, the tests use a running preview, such as that of `npm run dev`.
const previewUrl = process.env.PREVIEW_URL;

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 360, height: 640 };
const TABLET = { width: 1024, height: 768 };

const SCREENSHOT_VARIANTS = {
  'en-light': { language: 'en', viewport: PHONE, colorScheme: 'light' },
  'en-dark': { language: 'en', viewport: PHONE, colorScheme: 'dark' },
  'el-light': { language: 'el', viewport: SMALL_PHONE, colorScheme: 'light' },
  'el-dark': { language: 'el', viewport: SMALL_PHONE, colorScheme: 'dark' },
  'nl-light': { language: 'nl', viewport: SMALL_PHONE, colorScheme: 'light' },
  'nl-dark': { language: 'nl', viewport: SMALL_PHONE, colorScheme: 'dark' },
  'el-large': { language: 'el', viewport: { width: 360, height: 780 }, fontScale: 2 },
  'en-wide': { language: 'en', viewport: TABLET, deviceScaleFactor: 1 },
} as const;

const screenshotProjects = Object.entries(SCREENSHOT_VARIANTS).map(([name, variant]) => ({
  name,
  testMatch: 'screenshots/*.ts',
  timeout: 300_000,
  use: { deviceScaleFactor: 2, locale: variant.language, ...variant },
}));

export default defineConfig<object, DeviceSettings>({
  testDir: 'e2e',
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: previewUrl ?? `http://127.0.0.1:${EXPORTED_PREVIEW_PORT}`,
    viewport: PHONE,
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
    { name: 'benchmark', testMatch: '*.benchmark.ts', use: { hasFixedStartTime: false } },
    ...screenshotProjects,
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `sirv dev/dist --single --quiet --host 127.0.0.1 --port ${EXPORTED_PREVIEW_PORT}`,
        port: EXPORTED_PREVIEW_PORT,
      },
});
