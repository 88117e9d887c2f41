import {defineConfig} from '@playwright/test';
import {findChromium} from './dev/browser';

export default defineConfig({
  testDir: 'test/browser',
  globalSetup: [
    './test/support/requirePostgres.ts',
    './test/browser/support/buildApps.ts',
  ],
  timeout: 90_000,
  expect: {timeout: 20_000},
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Lisbon',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {executablePath: findChromium()},
  },
});
