import { randomUUID } from 'node:crypto';
import { test as baseTest, expect, type Page } from '@playwright/test';
import { Device, type DisplayOptions } from './device';
import { scaleText } from './scaleText';

const ANIMATION_TIMEOUT_MS = 800;

/** Output of the browser and of the preview's renderer that a phone does not produce. */
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|props\.pointerEvents is deprecated|"shadow\*" style props|useNativeDriver|BackHandler is not supported|@firebase\/firestore/;

interface Fixtures extends DisplayOptions {
  /** A phone whose test logins belong to this test alone. A console error or warning fails the test. */
  device: Device;
  /** Returns another phone, with its own storage and the same test logins. */
  createDevice(page?: Page): Promise<Device>;
  /** Writes screenshots/NAME.VARIANT.png. */
  captureScreen(name: string, source?: Device): Promise<void>;
}

export const test = baseTest.extend<Fixtures>({
  dogName: [undefined, { option: true }],
  fontScale: [1, { option: true }],

  async createDevice({ browser, dogName, fontScale }, provideFixture) {
    const settings = {
      accountSuffix: randomUUID(),
      ...(dogName && { dogName }),
    };
    const consoleProblems: string[] = [];
    const pages: Page[] = [];

    await provideFixture(async existingPage => {
      const page = existingPage ?? (await browser.newPage());
      pages.push(page);
      page.on('pageerror', error => consoleProblems.push(String(error.stack)));
      page.on('console', message => {
        if (
          ['error', 'warning'].includes(message.type()) &&
          !IGNORED_CONSOLE_PATTERN.test(message.text())
        ) {
          consoleProblems.push(message.text());
        }
      });
      await page.addInitScript(entries => {
        entries.forEach(([key, value]) =>
          localStorage.setItem(`main:dev/${key}`, value),
        );
      }, Object.entries(settings));
      if (fontScale !== 1) {
        await scaleText(page, fontScale);
      }
      return new Device(page);
    });

    await Promise.all(pages.slice(1).map(page => page.close()));
    expect(consoleProblems).toEqual([]);
  },

  async device({ createDevice, page }, provideFixture) {
    await provideFixture(await createDevice(page));
  },

  async captureScreen({ device }, provideFixture, { project }) {
    await provideFixture(async (name, { page } = device) => {
      await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
      await page.screenshot({
        path: `screenshots/${name}.${project.name.replace('screenshots-', '')}.png`,
      });
    });
  },
});

export { expect };
