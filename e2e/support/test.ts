import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './AppDriver';
import { captureState } from './captureState';

type Fixtures = { app: AppDriver; capture: (stateName: string) => Promise<void> };

export const test = baseTest.extend<Fixtures>({
  app: async ({ page, locale }, use) => {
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
