import { pressButton } from './controls';

/** Opens a manifest from the Today screen. */
export async function openManifest(page, { reference }) {
  await pressButton(page, 'See all');
  await page.getByRole('tab', { name: 'Open' }).waitFor();
  await page.getByRole('button', { name: reference }).click();
}

/** Opens a package through the search of the Today screen. */
export async function openStaffPackage(page, { trackingNumber }) {
  await page.getByRole('searchbox').fill(trackingNumber);
  await page.getByRole('button', { name: trackingNumber }).click();
}

/** Chooses a status on the open batch form, and submits it. */
export async function submitStatus(page, statusLabel) {
  await page.getByRole('radio', { name: statusLabel }).click();
  await pressButton(page, `Set to ${statusLabel}`);
}
