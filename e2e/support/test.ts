import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { captureState } from './captureState';
import { emulateFontScale } from './largeText';

export type TestOptions = { fontScale: number };
type Fixtures = { app: AppDriver; capture: (stateName: string) => Promise<void> };

export const test = baseTest.extend<TestOptions & Fixtures>({
  fontScale: [1, { option: true }],
  app: async ({ page, locale, fontScale }, use) => {
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    const uncaughtErrors: string[] = [];
    page.on('pageerror', error => uncaughtErrors.push(error.message));
    await use(new AppDriver(page, locale ?? 'en'));
    expect(uncaughtErrors).toEqual([]);
  },
  capture: async ({ page }, use, testInfo) => {
    await use(stateName => captureState(page, testInfo, stateName));
  },
});

export { expect };
