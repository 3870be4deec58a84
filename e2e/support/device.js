// Operates the stand-ins in dev/ as a user would operate the phone.

/** @typedef {'granted' | 'undetermined' | 'denied' | 'blocked'} Permission */

function emitEvent(page, name, detail) {
  return page.evaluate((event) => window.preview.emitEvent(...event), [name, detail]);
}

/** Waits until a camera view is open, and shows it `barcode`. */
export async function scanBarcode(page, barcode) {
  await page.getByTestId('barcode-view').waitFor();
  await emitEvent(page, 'scan', barcode);
}

/**
 * Presses `button`, and answers the camera or picker that it opens with `file`.
 * @param {import('@playwright/test').Locator} button
 * @param {{ name: string, mimeType: string, buffer: Buffer }} file
 */
export async function chooseFile(button, file) {
  const [chooser] = await Promise.all([button.page().waitForEvent('filechooser'), button.click()]);
  await chooser.setFiles(file);
}

/** Answers the open date picker with a `YYYY-MM-DD` date. */
export async function chooseDate(page, date) {
  await page.getByLabel('Calendar date').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

/** Returns the pushes that the server has sent to this page's token. Use it in `expect.poll`. */
export function readPushes(page) {
  return page.evaluate(() => window.preview.readSetting('sentPushes') ?? []);
}

/** Taps the notification of `push` while the app is running. */
export function openPush(page, push) {
  return emitEvent(page, 'pushOpen', push);
}
