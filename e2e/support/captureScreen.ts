import { join } from 'node:path';
import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const THEMES = ['sepia', 'dark', 'light'];
const PHONE_SIZE = { width: 390, height: 844 };
const OTHER_SIZES = {
  narrow: { width: 320, height: 640 },
  tablet: { width: 834, height: 1112 },
  landscape: { width: 844, height: 390 },
};
const LARGE_TEXT_SCALE = 1.5;
/** Lets layout, lists and the redrawn page settle before a picture. */
const SETTLE_MS = 350;

async function setTheme(page: Page, theme: string) {
  await page.evaluate((name) => pagelark.app.setSetting('theme', name), theme);
}

async function savePicture(page: Page, name: string) {
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: join(process.env.SCREENSHOT_DIRECTORY!, `${name}.png`) });
}

/** A browser has no text size setting, so this scales the text as a phone would, and returns the undo. */
function enlargeText(page: Page) {
  return page.evaluateHandle((scale) => {
    const elements = [...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea')].filter(
      (element) => !getComputedStyle(element).fontFamily.includes('ionicons'),
    );
    const originals = elements.map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return {
        element,
        cssText: element.style.cssText,
        fontSize: parseFloat(fontSize),
        lineHeight: parseFloat(lineHeight),
      };
    });
    for (const { element, fontSize, lineHeight } of originals) {
      element.style.fontSize = `${fontSize * scale}px`;
      if (lineHeight) element.style.lineHeight = `${lineHeight * scale}px`;
    }
    return () => originals.forEach(({ element, cssText }) => (element.style.cssText = cssText));
  }, LARGE_TEXT_SCALE);
}

async function saveVariants(page: Page, name: string) {
  for (const [variant, size] of Object.entries(OTHER_SIZES)) {
    await page.setViewportSize(size);
    await savePicture(page, `${name}-light-${variant}`);
  }
  await page.setViewportSize(PHONE_SIZE);
  await page.waitForTimeout(SETTLE_MS);
  const restoreText = await enlargeText(page);
  await savePicture(page, `${name}-light-large-text`);
  await restoreText.evaluate((restore) => restore());
}

async function checkAccessibility(page: Page, name: string) {
  await expect(async () => {
    const { violations } = await new AxeBuilder({ page })
      .setLegacyMode()
      .options({ iframes: false, resultTypes: ['violations'] })
      .analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map((node) => `${name}: ${id}: ${node.html.slice(0, 200)} ${node.failureSummary}`),
      );
    expect(findings).toEqual([]);
    // The contrast of a sheet that is still fading in is not its own.
  }).toPass({ timeout: 20_000, intervals: [300, 1000, 20_000] });
}

/**
 * Marks the screen as it stands; `name` is `SCREEN-STATE`. A test run scans it for accessibility faults.
 * `npm run capture:screenshots` saves it in every theme instead.
 */
export async function captureScreen(page: Page, name: string) {
  if (!process.env.SCREENSHOT_DIRECTORY) return checkAccessibility(page, name);
  for (const theme of THEMES) {
    await setTheme(page, theme);
    await savePicture(page, `${name}-${theme}`);
  }
  if (process.env.SCREENSHOT_VARIANTS) await saveVariants(page, name);
}
