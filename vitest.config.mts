import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions}/src/**/*.test.ts', 'dev/**/*.test.ts'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/{rules,indexes,integration,simulation}/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      {
        test: {
          name: 'bundles',
          include: ['test/bundles/**/*.test.ts'],
          env: { METADATA_SERVER_DETECTION: 'none' },
          testTimeout: 300_000,
          hookTimeout: 900_000,
        },
      },
    ],
  },
});
