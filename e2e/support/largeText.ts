import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
};

/** Runs in the page. Scales each text as a phone would, within the limits that its props set. */
function scaleTexts(fontScale: number) {
  const scaledElements = new WeakSet<Element>();

  function getScale(element: Element) {
    const fiberKey = Object.keys(element).find(key => key.startsWith('__reactFiber')) ?? '';
    let fiber: Fiber | null = Reflect.get(element, fiberKey);
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = fontScale } =
      fiber?.memoizedProps ?? {};
    return allowFontScaling ? Math.min(fontScale, maxFontSizeMultiplier) : 1;
  }

  new MutationObserver(() => {
    for (const element of document.querySelectorAll<HTMLElement>('[class*="text-["]')) {
      if (scaledElements.has(element)) continue;
      scaledElements.add(element);
      const scale = getScale(element);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
    }
  }).observe(document, { childList: true, subtree: true });
}

/** Imitates the system's text size setting, which React Native for Web fixes at 1. */
export async function emulateFontScale(page: Page, fontScale: number) {
  await page.route(/index[^/]*\.(js|bundle)/, async route => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replace(/fontScale: ?1,/g, `fontScale:${fontScale},`),
    });
  });
  await page.addInitScript(scaleTexts, fontScale);
}
