import { defineConfig } from '@playwright/test';
import testConfig from '../../playwright.config';
import { ROOT_DIRECTORY } from '../../dev/scripts/processes';

export default defineConfig({
  ...testConfig,
  testDir: '.',
  testMatch: 'captureScreenshots.ts',
  outputDir: '../../test-results/screenshots',
  globalTeardown: undefined,
  use: { ...testConfig.use, deviceScaleFactor: 2 },
  webServer: [testConfig.webServer ?? []]
    .flat()
    .map((server) => ({ ...server, cwd: ROOT_DIRECTORY })),
});
