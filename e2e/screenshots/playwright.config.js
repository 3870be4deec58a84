import path from 'node:path';
import { defineConfig } from '@playwright/test';
import baseConfig from '../../playwright.config';
import { launchOptions } from '../support/launchOptions';

const PROJECT_DIRECTORY = path.join(__dirname, '../..');

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.scenes.js',
  outputDir: path.join(PROJECT_DIRECTORY, 'test-results'),
  fullyParallel: true,
  workers: '50%',
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    ...baseConfig.use,
    contextOptions: { reducedMotion: 'reduce' },
    // At a scale factor of 1, Chromium rounds glyph widths, and text wraps unlike a phone's.
    launchOptions: {
      ...launchOptions,
      args: [...launchOptions.args, '--force-device-scale-factor=2'],
    },
  },
  webServer: baseConfig.webServer.map((server) => ({ ...server, cwd: PROJECT_DIRECTORY })),
});
