import { defineConfig } from '@playwright/test';
import { launchOptions } from './e2e/support/launchOptions';
import { serverUrls, webServers } from './e2e/support/servers';

export default defineConfig({
  testDir: 'e2e',
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  // The tests share one database, in which rates, branches and the staff queues are global.
  workers: 1,
  timeout: 90_000,
  expect: { timeout: 10_000 },
  use: {
    baseURL: serverUrls.preview,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/Jamaica',
    permissions: ['clipboard-read', 'clipboard-write'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions,
  },
  webServer: webServers,
});
