import { expect, type Page } from '@playwright/test';

/** Returns every key and value that the app and Firebase have stored, as one string. */
export function readDeviceStorage(page: Page): Promise<string> {
  return page.evaluate(() => JSON.stringify(localStorage));
}

/** The cache is written on a timer, so a restart right after a response could miss it. */
export async function waitForSavedFigures(
  page: Page,
  { personnelNo }: { personnelNo: string },
): Promise<void> {
  await expect.poll(() => readDeviceStorage(page)).toContain(personnelNo);
}
