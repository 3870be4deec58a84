import { serverUrls } from './servers';

export const IPHONE_INSETS = { top: 47, bottom: 34 };

/**
 * Any other property is an option of `browser.newContext`, such as `colorScheme` or `viewport`.
 * @typedef {object} AppOptions
 * @property {string} [apiUrl] Defaults to the account's server.
 * @property {import('./device').Permission} [cameraPermission]
 * @property {import('./device').Permission} [pushPermission]
 * @property {import('../../src/platform/types').Push} [launchPush] Launches the app.
 * @property {{ latitude: number, longitude: number }} [geolocation] Denied when absent.
 * @property {{ top: number, bottom: number }} [insets] Safe-area insets.
 */

/**
 * Creates a blank page in a browser context of its own, which stands for one phone.
 * @param {import('@playwright/test').Browser} browser
 * @param {import('./accounts').Account | null} [account] Signed out when absent.
 * @param {AppOptions} [options]
 */
export async function createAppPage(browser, account, options = {}) {
  const {
    apiUrl = account?.apiUrl ?? serverUrls.api,
    cameraPermission = 'granted',
    pushPermission = 'granted',
    launchPush = null,
    insets,
    ...contextOptions
  } = options;
  const storageState = buildStorageState({
    'preview.apiUrl': apiUrl,
    'preview.cameraPermission': cameraPermission,
    'preview.pushPermission': pushPermission,
    'preview.launchPush': launchPush,
    ...(account && { session: { token: account.token, user: account.user } }),
  });
  const context = await browser.newContext({ ...contextOptions, storageState });
  if (options.geolocation) await context.grantPermissions(['geolocation']);
  const page = await context.newPage();
  if (insets) {
    const cdpSession = await context.newCDPSession(page);
    await cdpSession.send('Emulation.setSafeAreaInsetsOverride', { insets });
  }
  return page;
}

function buildStorageState(items) {
  const localStorage = Object.entries(items).map(([name, value]) => ({
    name,
    value: JSON.stringify(value),
  }));
  return { cookies: [], origins: [{ origin: serverUrls.preview, localStorage }] };
}
