import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { defineConfig } from '@playwright/test';
import { getDatabaseUrl } from './e2e/support/databaseUrl';
import { API_PORT, MAILBOX_PORT, PREVIEW_PORT, SMTP_PORT } from './e2e/support/ports';
import type { TestOptions } from './e2e/support/test';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

function findChromium(): string {
  const directories = String(process.env.PATH).split(delimiter);
  const candidates = ['chromium', 'chromium-browser'].flatMap(name =>
    directories.map(directory => join(directory, name)),
  );
  const chromiumPath = process.env.CHROMIUM_PATH ?? candidates.find(path => existsSync(path));
  if (!chromiumPath) throw new Error('chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return chromiumPath;
}

/** Set it to the address of a running `npm run dev` to skip the export. */
const runningAppUrl = process.env.E2E_APP_URL;

export default defineConfig<TestOptions>({
  outputDir: process.env.E2E_OUTPUT ?? '.artifacts/playwright',
  fullyParallel: true,
  forbidOnly: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL: runningAppUrl ?? `http://127.0.0.1:${PREVIEW_PORT}`,
    viewport: PHONE,
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'flows', testDir: 'e2e/flows' },
    { name: 'light', testDir: 'e2e/states' },
    { name: 'dark', testDir: 'e2e/states', use: { colorScheme: 'dark' } },
    ...['de-DE', 'ru-RU', 'ja-JP'].map(locale => ({
      name: `small-${locale.slice(0, 2)}`,
      testDir: 'e2e/states',
      use: { locale, viewport: SMALL_PHONE },
    })),
    ...['de-DE', 'ru-RU'].map(locale => ({
      name: `large-text-${locale.slice(0, 2)}`,
      testDir: 'e2e/states',
      use: { locale, viewport: SMALL_PHONE, fontScale: 2 },
    })),
  ],
  webServer: runningAppUrl
    ? []
    : [
        {
          command: `sirv .artifacts/preview --quiet --host 127.0.0.1 --port ${PREVIEW_PORT}`,
          port: PREVIEW_PORT,
        },
        { command: 'tsx e2e/support/mailboxServer.ts', port: MAILBOX_PORT },
        {
          command: `poetry -C apps/server run python -m dev --host 127.0.0.1 --port ${API_PORT} --smtp-port ${SMTP_PORT} --reset-database`,
          env: { DATABASE_URL: getDatabaseUrl('repless_e2e_test') },
          url: `http://127.0.0.1:${API_PORT}/health`,
          stderr: 'ignore',
        },
      ],
});
