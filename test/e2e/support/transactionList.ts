import type { Locator, Page } from '@playwright/test';
import { addCalendarDays, listDates, type CalendarDate } from '@poluchka/domain';

/** Matches the mounted rows of the Transactions screen whose transaction id starts with `idPrefix`. */
export function getTransactionRows(page: Page, idPrefix = ''): Locator {
  return page
    .getByTestId('transactions-screen')
    .locator(`[data-testid^="transaction:${idPrefix}"]`);
}

/** Returns the text of each match with single spaces and without icon glyphs. */
export async function listVisibleTexts(locator: Locator): Promise<string[]> {
  const texts = await locator.allInnerTexts();
  return texts.map((text) => text.replace(/[\s\p{Private_Use}]+/gu, ' ').trim());
}

/** Lists the `dayCount` days before `today`, newest first. */
export function listPastDates(today: CalendarDate, dayCount: number): CalendarDate[] {
  return listDates(addCalendarDays(today, -dayCount), addCalendarDays(today, -1)).reverse();
}

interface ScrollResult {
  /** The transaction ids in the order in which they appeared in the viewport. */
  ids: string[];
  /** Transactions and day headers. */
  maxMountedRowCount: number;
}

/** Scrolls through the whole list, less than one viewport at a time. */
export function scrollThroughList(page: Page): Promise<ScrollResult> {
  return page.getByTestId('transaction-list').evaluate(async (list) => {
    const ids = new Set<string>();
    let maxMountedRowCount = 0;
    for (;;) {
      await new Promise(requestAnimationFrame);
      const viewport = list.getBoundingClientRect();
      const rows = [
        ...list.querySelectorAll<HTMLElement>(
          '[data-testid^="transaction:"], [data-testid="day-header"], [data-testid="paging-footer"]',
        ),
      ];
      maxMountedRowCount = Math.max(maxMountedRowCount, rows.length - 1);
      const visibleRows = rows
        .map((row) => ({ testId: row.dataset.testid ?? '', box: row.getBoundingClientRect() }))
        .filter(({ box }) => box.bottom > viewport.top && box.top < viewport.bottom)
        .sort((first, second) => first.box.top - second.box.top);

      // A gap wider than the spacing is a row that FlashList has not rendered yet.
      const MAX_GAP_PX = 24;
      let renderedBottom = viewport.top;
      for (const { testId, box } of visibleRows) {
        if (box.top - renderedBottom > MAX_GAP_PX) break;
        if (testId === 'paging-footer') {
          const hasMorePages = list.querySelector('[data-testid="paging-footer"] [role="button"]');
          if (!hasMorePages) return { ids: [...ids], maxMountedRowCount };
          break;
        }
        if (testId !== 'day-header') ids.add(testId.replace('transaction:', ''));
        renderedBottom = box.bottom;
      }
      list.scrollTop += Math.max(0, renderedBottom - viewport.top - viewport.height / 4);
    }
  });
}
