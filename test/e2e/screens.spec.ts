import { LANGUAGES } from '@poluchka/domain';
import { shellMessages } from '../../app/src/global/i18n/messages/shell';
import { auditScreen, expect, test } from './support/fixtures';
import { traverseScreens } from './support/screenTraversal';

const VIEWPORTS = [
  { width: 320, height: 568 },
  { width: 390, height: 844 },
];

/** Runs in the page. Lists the amounts and the words that a line break splits. */
function findSplitTokens(): string[] {
  const TOKEN_PATTERN = /\d[\d\u00A0,.]*₽|(?<!\S)\p{L}+(?![\p{L}\d])/gu;
  const splitTokens: string[] = [];
  const range = document.createRange();
  const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
  for (let node = walker.nextNode(); node; node = walker.nextNode()) {
    for (const match of (node.textContent ?? '').matchAll(TOKEN_PATTERN)) {
      range.setStart(node, match.index);
      range.setEnd(node, match.index + match[0].length);
      const lineOffsets = new Set([...range.getClientRects()].map(({ top }) => top));
      if (lineOffsets.size > 1) splitTokens.push(match[0]);
    }
  }
  return splitTokens;
}

for (const language of LANGUAGES) {
  for (const viewport of VIEWPORTS) {
    test.describe(`language ${language}, ${viewport.width} wide`, () => {
      test.use({ locale: language, viewport });

      test('no screen has a serious axe violation, an uncaught error, or clipped or split text', async ({
        page,
        backend,
      }) => {
        test.slow();
        const visitedRoutes = new Set<string>();
        await traverseScreens({
          page,
          backend,
          language,
          onScreen: (route, stateName) =>
            test.step(`${route}: ${stateName}`, async () => {
              visitedRoutes.add(route);
              await auditScreen(page);
              await expect.poll(() => page.evaluate(findSplitTokens)).toEqual([]);
            }),
        });
        expect(visitedRoutes).toEqual(new Set(Object.keys(shellMessages[language].routes)));
      });
    });
  }
}
