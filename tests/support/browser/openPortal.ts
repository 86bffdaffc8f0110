import type { Page } from '@playwright/test';

/** Opens a portal link, and waits until its token has been exchanged for a cookie. */
export async function openPortal(page: Page, url: string) {
  await page.goto(url, { waitUntil: 'commit' });
  await page.locator('.bottom-bar').waitFor();
  await page.waitForLoadState();
  return page;
}
