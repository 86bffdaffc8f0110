import type { Page } from '@playwright/test';

import type { Role, TestStore } from '../testStore';

const sessionItemsByUserId = new Map<string, [key: string, value: string][]>();

export async function submitSignInForm(page: Page, store: TestStore, role: Role) {
  await page.getByRole('textbox', { name: 'Store address' }).fill(store.address);
  await page.getByRole('textbox', { name: 'E-mail' }).fill(store.users[role].email);
  await page.getByRole('textbox', { name: 'Password' }).fill(store.password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs each user in once, and returns the localStorage items that hold the session. */
export async function getSessionItems(page: Page, store: TestStore, role: Role) {
  const userId = store.users[role].id;
  let sessionItems = sessionItemsByUserId.get(userId);
  if (!sessionItems) {
    await replaceLocalStorage(page, []);
    await page.goto('/sign-in');
    await submitSignInForm(page, store, role);
    await page.getByRole('textbox', { name: 'Password' }).waitFor({ state: 'detached' });
    const items = await page.evaluate(() => Object.entries<string>(localStorage));
    sessionItems = items.filter(([key]) => key.startsWith('session.'));
    sessionItemsByUserId.set(userId, sessionItems);
  }
  return sessionItems;
}

export async function replaceLocalStorage(page: Page, items: [key: string, value: string][]) {
  // A document of the same origin that does not run the app, which would write its cache back.
  await page.goto('/metadata.json');
  await page.evaluate((newItems) => {
    localStorage.clear();
    for (const [key, value] of newItems) localStorage.setItem(key, value);
  }, items);
}
