import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

/** Covers a transition that is still running when the audit starts. */
const SETTLE_TIMEOUT_MS = 20_000;

/** Runs in the page. Text that the user can scroll into view is not clipped. */
function findClippedTexts(): string[] {
  const TOLERANCE_PX = 1.5;
  // The box of a line of glyphs is taller than a tight line height.
  const VERTICAL_TOLERANCE_RATIO = 0.25;

  function isClipped(line: DOMRect, parent: Element, axis: 'X' | 'Y'): boolean {
    const [start, end] = axis === 'X' ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
    const tolerance = axis === 'X' ? TOLERANCE_PX : line.height * VERTICAL_TOLERANCE_RATIO;
    for (let element: Element | null = parent; element; element = element.parentElement) {
      const overflow = getComputedStyle(element)[`overflow${axis}`];
      if (overflow === 'auto' || overflow === 'scroll') return false;
      if (overflow === 'visible' && element !== document.documentElement) continue;
      const bounds = element.getBoundingClientRect();
      if (line[start] < bounds[start] - tolerance || line[end] > bounds[end] + tolerance)
        return true;
    }
    return false;
  }

  const clippedTexts: string[] = [];
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    const text = node.textContent?.trim();
    const parent = node.parentElement;
    if (!text || !parent || parent.closest('[aria-hidden="true"]')) continue;
    if (!parent.checkVisibility({ opacityProperty: true, visibilityProperty: true })) continue;
    // Words are measured one by one, because a space at a line break hangs outside its box.
    const range = document.createRange();
    const lines = [...(node.textContent ?? '').matchAll(/\S+/g)].flatMap((word) => {
      range.setStart(node, word.index);
      range.setEnd(node, word.index + word[0].length);
      return [...range.getClientRects()];
    });
    if (lines.some((line) => isClipped(line, parent, 'X') || isClipped(line, parent, 'Y'))) {
      clippedTexts.push(text);
    }
  }
  return clippedTexts;
}

/** Lists the serious and critical axe violations, and the clipped or overflowing texts. */
export async function listScreenDefects(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .analyze();
  const axeDefects = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html, failureSummary }) => `${id}: ${html.slice(0, 200)} ${failureSummary}`),
    );
  const clippedTexts = await page.evaluate(findClippedTexts);
  return [...axeDefects, ...clippedTexts.map((text) => `clipped-text: ${text}`)];
}

export async function auditScreen(page: Page): Promise<void> {
  if ((await listScreenDefects(page)).length === 0) return;
  await expect.poll(() => listScreenDefects(page), { timeout: SETTLE_TIMEOUT_MS }).toEqual([]);
}
