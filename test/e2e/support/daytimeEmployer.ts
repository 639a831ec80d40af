import { test } from './fixtures';

/**
 * Gives the `employer` fixture a time zone whose date does not change in the next three hours, for
 * specs that depend on the current month or pay period.
 */
export function configureDaytimeEmployer(): void {
  test.use({
    employer: async ({ backend }, use) => {
      // Midnight is at 14:00 UTC in Vladivostok and at 21:00 UTC in Moscow.
      const timeZone = new Date().getUTCHours() < 18 ? 'Europe/Moscow' : 'Asia/Vladivostok';
      await use(await backend.createEmployer({ timeZone }));
    },
  });
}
