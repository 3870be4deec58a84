import { IPHONE_INSETS } from '../../support/app';
import { test } from '../../support/fixtures';
import { disableTimeouts, recordMediaQueries } from './browserOverrides';
import { captureVariants } from './captureVariants';
import { interceptRequests, trackRequests } from './network';
import { waitForContent } from './readiness';

/** @import { Account } from '../../support/accounts' */

/**
 * @typedef {object} Scene
 * @property {import('@playwright/test').Page} page
 * @property {Account | null} account The account that `page` is signed in as.
 * @property {Account} staff
 * @property {Account} admin
 * @property {(suffix: string) => Promise<void>} capture Captures an intermediate step.
 */

/**
 * Any other property is an option of `createAppPage`, such as `cameraPermission`.
 * @typedef {object} SceneOptions
 * @property {(accounts: Record<'demoCustomer'|'staff'|'admin', Account>) => Account|null|Promise<Account>} getAccount
 *   Selects or creates the account, and arranges its data. Null is signed out.
 * @property {string} [hold] An API path whose requests get no response. `*` matches one segment.
 * @property {string} [fail] An API path whose requests get status 500.
 * @property {string} [empty] An API path whose requests get a list with no items.
 * @property {string} [missing] An API path whose requests get status 404.
 * @property {Record<string, object>} [patch] Response fields to override, by API path.
 * @property {boolean} [offline] Disconnects after the scene's steps.
 */

/**
 * Returns `defineScene(name, runSteps, options)`, which declares a test that loads the app, awaits
 * `runSteps` and captures the result. Scenes run in parallel, so none may change the demo data.
 * @param {SceneOptions} defaultOptions
 * @returns {(name: string, runSteps: (scene: Scene) => unknown, options?: Partial<SceneOptions>) => void}
 */
export function createSceneDefiner(defaultOptions) {
  return (name, runSteps, sceneOptions) => {
    const options = { insets: IPHONE_INSETS, ...defaultOptions, ...sceneOptions };
    const { getAccount, hold, fail, empty, missing, patch, offline, ...appOptions } = options;

    test(name, async ({ openApp, demoCustomer, staff, admin }) => {
      let waitForResponses;
      const account = await getAccount({ demoCustomer, staff, admin });
      const page = await openApp(account, appOptions, async (blankPage) => {
        waitForResponses = trackRequests(blankPage, hold);
        await disableTimeouts(blankPage);
        await recordMediaQueries(blankPage);
        await interceptRequests(blankPage, { hold, fail, empty, missing, patch });
      });
      const waitUntilReady = () =>
        waitForContent(page, { waitForResponses, allowLoading: Boolean(hold) });

      async function capture(suffix) {
        await waitUntilReady();
        await captureVariants(page, suffix ? `${name}-${suffix}` : name);
      }

      await page.getByRole('heading').first().waitFor();
      await runSteps({ page, account, staff, admin, capture });
      if (offline) {
        await waitUntilReady();
        await page.context().setOffline(true);
        await page.getByText('Offline').filter({ visible: true }).first().waitFor();
      }
      await capture();
    });
  };
}
