import { execFileSync } from 'node:child_process';
import { test, type Page } from '@playwright/test';

/**
 * Prints `html` to `statement.pdf` in the output directory of the test. Returns the text of each
 * page, with one space between words and columns.
 */
export async function printStatement(page: Page, html: string): Promise<string[]> {
  await page.setContent(html);
  const path = test.info().outputPath('statement.pdf');
  await page.pdf({ path, preferCSSPageSize: true });
  const text = execFileSync('pdftotext', ['-layout', path, '-'], { encoding: 'utf8' });
  return text
    .split('\f')
    .slice(0, -1)
    .map((pageText) => pageText.replace(/[^\S\n]+/g, ' '));
}

/** Returns the first line of each row of the operations table. */
export function listOperationLines(pageTexts: string[]): string[] {
  const lines = pageTexts.join('\n').match(/^ ?\d+ \d{2}\.\d{2}\.\d{4} .*$/gm) ?? [];
  return lines.map((line) => line.trim());
}

/** Presses the share button, and returns what the app passed to the browser's statement exporter. */
export async function shareStatement(page: Page): Promise<{ html: string; fileName: string }> {
  const frame = page.locator('#statement-frame');
  await frame.evaluateAll((previousFrames) =>
    previousFrames.forEach((element) => element.remove()),
  );
  await page.getByRole('button', { name: /^(Поделиться|Share) PDF$/ }).click();
  return frame.evaluate(({ srcdoc, title }: HTMLIFrameElement) => ({
    html: srcdoc,
    fileName: title,
  }));
}
