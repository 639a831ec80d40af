import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,functions}/src/**/*.test.ts', 'dev/**/*.test.ts'],
        },
      },
      {
        test: {
          name: 'emulator',
          include: ['test/{rules,integration}/**/*.test.ts'],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
    ],
  },
});
