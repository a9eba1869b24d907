import { defineConfig } from '@playwright/test';
import { getLaunchOptions } from './dev/scripts/chromium';
import type { DisplayOptions } from './e2e/support/device';

const LONG_DOG_NAME = 'Wolfgang Amadeus Wigglesworths';
const screenshotProject = { testMatch: '*.screens.ts', timeout: 240_000 };

/** Returns a time zone in which it is about noon, so that no test runs across midnight. */
function getMiddayTimeZone(): string {
  const offsetHours = new Date().getUTCHours() - 12;
  return `Etc/GMT${offsetHours < 0 ? '' : '+'}${offsetHours}`;
}

export default defineConfig<DisplayOptions>({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: getMiddayTimeZone(),
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { ...screenshotProject, name: 'screenshots-regular' },
    {
      ...screenshotProject,
      name: 'screenshots-small',
      use: { viewport: { width: 320, height: 568 }, dogName: LONG_DOG_NAME },
    },
    {
      ...screenshotProject,
      name: 'screenshots-large-text',
      use: { fontScale: 2, dogName: LONG_DOG_NAME },
    },
  ],
});
