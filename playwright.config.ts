import { defineConfig } from '@playwright/test';
import type { VariantOptions } from './e2e/support/test';
import { OFFLINE_VARIABLES } from './scripts/expoCli';
import { findChromium } from './scripts/findChromium';

const TEST_SERVER_PORT = 8091;
const PHONE_VIEWPORT = { width: 390, height: 844 };
const SMALL_PHONE_VIEWPORT = { width: 360, height: 640 };
/** The first page load waits for Metro to bundle the app. */
const BUNDLE_TIMEOUT_MS = 240_000;

/** Names a preview server that is already running, in place of the one that Playwright starts. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://localhost:${TEST_SERVER_PORT}`;

export default defineConfig<VariantOptions>({
  fullyParallel: true,
  workers: previewUrl ? 1 : 2,
  timeout: BUNDLE_TIMEOUT_MS,
  expect: { timeout: 10_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 10_000,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    timezoneId: 'Europe/Oslo',
    contextOptions: { reducedMotion: 'reduce' },
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'light', testDir: 'e2e/screenshots' },
    // Exported files are the same in both themes.
    {
      name: 'dark',
      testDir: 'e2e/screenshots',
      testIgnore: 'sampleFiles.spec.ts',
      use: { colorScheme: 'dark' },
    },
    {
      name: 'small-norwegian',
      testDir: 'e2e/screenshots',
      use: { viewport: SMALL_PHONE_VIEWPORT, localeTag: 'nb-NO', hasLongNames: true },
    },
    { name: 'large-text', testDir: 'e2e/screenshots', metadata: { fontScale: 2 } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run preview -- --port ${TEST_SERVER_PORT}`,
        url: baseURL,
        timeout: BUNDLE_TIMEOUT_MS,
        env: { CI: '1', ...OFFLINE_VARIABLES },
      },
});
