import { defineConfig } from '@playwright/test';
import { getPortOffset, LOOPBACK_HOST } from './dev/emulatorConfig';
import { getEmulatorEnvironment } from './dev/scripts/emulators';
import { getAppPort } from './dev/scripts/expo';
import { getChromiumLaunchOptions } from './test/e2e/support/chromium';

const portOffset = getPortOffset();
const baseURL = `http://${LOOPBACK_HOST}:${getAppPort(portOffset)}`;
Object.assign(process.env, getEmulatorEnvironment(portOffset));

export default defineConfig({
  testDir: 'test/e2e',
  testMatch: '**/*.spec.ts',
  globalTeardown: './test/e2e/support/globalTeardown.ts',
  forbidOnly: true,
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL,
    launchOptions: getChromiumLaunchOptions(),
    locale: 'ru-RU',
    timezoneId: 'Europe/Moscow',
    viewport: { width: 390, height: 844 },
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  // With E2E_DEV_SERVER=1, the specs use the app and the emulators of a running `npm run dev`.
  webServer: process.env.E2E_DEV_SERVER
    ? undefined
    : {
        command: 'exec node --import tsx dev/scripts/serveWebBuild.ts',
        url: baseURL,
        timeout: 900_000,
        gracefulShutdown: { signal: 'SIGTERM', timeout: 10_000 },
      },
});
