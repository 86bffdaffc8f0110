import { test as baseTest, expect } from '@playwright/test';

import { createTestStore, getDemoStore, type TestStore } from '../testStore';
import { AppDriver } from './AppDriver';

/** `store` is the demo store for screenshots, and a new empty store for each browser test. */
export const test = baseTest.extend<{ store: TestStore; app: AppDriver }>({
  // eslint-disable-next-line no-empty-pattern -- Playwright requires a destructured first parameter.
  store: async ({}, provide, { config }) => {
    await provide(await (config.metadata.hasDemoStore ? getDemoStore() : createTestStore()));
  },

  app: async ({ page, store }, provide) => {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await provide(new AppDriver(page, store));
    expect(uncaughtErrors, 'uncaught errors in the page').toEqual([]);
  },
});

export { expect };
export * from '../factories';
export { createTestStore, type TestStore } from '../testStore';
export { submitSignInForm } from './signIn';
