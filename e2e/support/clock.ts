import type { Page } from '@playwright/test';

/** Installs Playwright's clock. Its `Date.now` has a fraction inside a timer with a fractional delay; a real one never does. */
export async function installClock(page: Page, time: string) {
  await page.clock.install({ time });
  await page.addInitScript(() => {
    const readTime = Date.now;
    Date.now = () => Math.floor(readTime());
  });
}
