/** Waits until the server has answered the page's registration of its push token. */
export async function waitForPushRegistration(page) {
  await page.waitForFunction(() =>
    performance
      .getEntriesByType('resource')
      .some(
        ({ name, responseStatus }) => name.endsWith('/me/push-token') && responseStatus === 204,
      ),
  );
}
