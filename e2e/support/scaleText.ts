import type { Page } from '@playwright/test';
import { maxFontScales, typography } from '../../src/theme';

const MAX_TIMER_FONT_SCALE = 1.3;

/** Emulates the system's text size setting, which react-native-web does not have. */
export async function scaleText(page: Page, fontScale: number) {
  const scalesByFontSize = Object.fromEntries(
    Object.entries(typography).map(([variant, { fontFamily, fontSize }]) => [
      `${fontSize}px ${fontFamily}`,
      Math.min(fontScale, maxFontScales[variant]),
    ]),
  );
  // react-native-web's `Dimensions` reports a constant `fontScale`.
  await page.route('**/bundle.js', async route => {
    const bundle = await (await route.fetch()).text();
    await route.fulfill({
      contentType: 'text/javascript; charset=utf-8',
      body: bundle.replaceAll('fontScale: 1,', `fontScale: ${fontScale},`),
    });
  });
  await page.addInitScript(
    ([scales, maxTimerScale]) => {
      new MutationObserver(() => {
        const elements = [
          ...document.querySelectorAll(
            ':is([dir], [dir] > span):not([data-scaled])',
          ),
        ];
        for (const element of elements) {
          const { fontFamily, fontSize, lineHeight } =
            getComputedStyle(element);
          const variantScale = scales[`${fontSize} ${fontFamily}`] ?? 1;
          const scale = element.closest('[role="timer"]')
            ? Math.min(variantScale, maxTimerScale)
            : variantScale;
          element.dataset.scaled = 'true';
          element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
          element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
        }
      }).observe(document, { childList: true, subtree: true });
    },
    [scalesByFontSize, MAX_TIMER_FONT_SCALE],
  );
}
