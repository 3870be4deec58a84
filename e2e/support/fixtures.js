import { test as baseTest, expect } from '@playwright/test';
import { getLogin, registerCustomer, signIn } from './accounts';
import { createAppPage } from './app';

// Sign-in is rate limited, so the tests of a worker share one session for each demo account. A test
// that ends a session calls `signIn` for one of its own.
function defineDemoAccount(role) {
  return [async ({}, provide) => provide(await signIn(getLogin(role))), { scope: 'worker' }];
}

export const test = baseTest.extend({
  demoCustomer: defineDemoAccount('customer'),
  staff: defineDemoAccount('staff'),
  admin: defineDemoAccount('admin'),

  /** A newly registered customer, who has no packages. */
  customer: async ({}, provide) => provide(await registerCustomer()),

  /**
   * `openApp(account, options, beforeLoad)` loads the app and returns its page. `createAppPage`
   * documents the first two arguments; the optional `beforeLoad` receives the blank page. An uncaught
   * error in any such page fails the test.
   */
  openApp: async ({ browser }, provide) => {
    const pages = [];
    const pageErrors = [];
    await provide(async (account, options, beforeLoad) => {
      const page = await createAppPage(browser, account, options);
      pages.push(page);
      page.on('pageerror', (error) => pageErrors.push(error.stack || error.message));
      await beforeLoad?.(page);
      await page.goto('/');
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
    expect(pageErrors, 'uncaught errors in the app').toEqual([]);
  },
});

export { expect };
