import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, type TestInfo } from '@playwright/test';

const MIN_TARGET_SIZE = 44;
const SETTLE_DELAY_MS = 600;
const CONTROL_SELECTOR =
  'input, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

async function listAccessibilityViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .options({ resultTypes: ['violations'] })
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(node => `${id}: ${node.html.slice(0, 200)}`));
}

function listSmallTargets(page: Page) {
  return page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll(
      (elements, minSize) =>
        elements
          .filter(
            element =>
              Math.min(
                (element as HTMLElement).offsetWidth,
                (element as HTMLElement).offsetHeight,
              ) < minSize,
          )
          .map(element => element.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

/** Lists the texts in which a word is too wide for its line, so that it breaks in the middle. */
function listBrokenWords(page: Page) {
  return page.evaluate(() => {
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    const brokenWords: string[] = [];
    while (walker.nextNode()) {
      const node = walker.currentNode;
      const { parentElement } = node;
      const isVisible = parentElement?.checkVisibility({
        visibilityProperty: true,
        opacityProperty: true,
      });
      // Inactive tabs and the screens below the current one are hidden from screen readers.
      if (!isVisible || parentElement?.parentElement?.closest('[aria-hidden=true]')) continue;
      for (const { 0: word, index } of (node.textContent ?? '').matchAll(
        /[\p{sc=Latin}\p{sc=Cyrillic}]{2,}/gu,
      )) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        if (new Set([...range.getClientRects()].map(rect => rect.top)).size > 1)
          brokenWords.push(word);
      }
    }
    return brokenWords;
  });
}

/** Saves a screenshot of the current state, and checks its accessibility and layout. */
export async function captureState(page: Page, testInfo: TestInfo, stateName: string) {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: `.artifacts/screenshots/${testInfo.project.name}/${stateName}.png`,
  });
  expect.soft(await listSmallTargets(page), `${stateName}: targets under 44 points`).toEqual([]);
  expect.soft(await listBrokenWords(page), `${stateName}: words broken across lines`).toEqual([]);
  expect.soft(await listAccessibilityViolations(page), `${stateName}: axe`).toEqual([]);
}
