import { readFile } from 'node:fs/promises';
import { pressButton } from './support/controls';
import { openManifest } from './support/customsScreens';
import { expect, test } from './support/fixtures';
import { createManifest } from './support/manifests';
import { generateTrackingNumber, receivePackage } from './support/packages';

const fetchManifest = (staff, { id }) => staff.api.get(`/manifests/${id}`);

test('a hardware scanner adds one box after another, and an unknown one is reported', async ({
  openApp,
  staff,
  customer,
}) => {
  const first = await receivePackage(staff, customer);
  const second = await receivePackage(staff, customer);
  const manifest = await createManifest(staff);
  const page = await openApp(staff);
  await openManifest(page, manifest);
  await pressButton(page, 'Add packages');
  await pressButton(page, /Scan boxes/);
  await page.getByRole('textbox', { name: 'Tracking number' }).click();

  await page.keyboard.type(
    `${first.trackingNumber}\n${generateTrackingNumber()}\n${second.trackingNumber}\n`,
  );

  await expect(page.getByText('2 added')).toBeVisible();
  await expect(page.getByText('No package has been received under this number.')).toBeVisible();
  expect(await fetchManifest(staff, manifest)).toMatchObject({ packageCount: 2 });
});

test('a package chosen from the waiting list joins the manifest', async ({
  openApp,
  staff,
  customer,
}) => {
  const { trackingNumber } = await receivePackage(staff, customer);
  const manifest = await createManifest(staff);
  const page = await openApp(staff);
  await openManifest(page, manifest);
  await pressButton(page, 'Add packages');
  await pressButton(page, /Choose from a list/);
  await page.getByRole('searchbox').fill(trackingNumber);
  await expect(page.getByRole('checkbox')).toHaveCount(1);

  await page.getByRole('checkbox', { name: trackingNumber }).click();
  await pressButton(page, 'Add 1 package');

  await expect(page.getByRole('button', { name: `Remove ${trackingNumber}` })).toBeVisible();
});

test('a removed package leaves the manifest', async ({ openApp, staff, customer }) => {
  const parcel = await receivePackage(staff, customer);
  const manifest = await createManifest(staff, [parcel]);
  const page = await openApp(staff);
  await openManifest(page, manifest);

  await pressButton(page, `Remove ${parcel.trackingNumber}`);
  await pressButton(page, 'Remove package');

  await expect(page.getByText('No packages on it yet')).toBeVisible();
  expect(await fetchManifest(staff, manifest)).toMatchObject({ packageCount: 0 });
});

test('the export downloads a workbook named after the manifest', async ({
  openApp,
  staff,
  customer,
}) => {
  const manifest = await createManifest(staff, [await receivePackage(staff, customer)]);
  const page = await openApp(staff);
  await openManifest(page, manifest);
  await pressButton(page, 'Export for the broker');

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, /Download/),
  ]);

  expect(download.suggestedFilename()).toBe(`Manifest ${manifest.reference}.xlsx`);
  expect(await readFile(await download.path(), 'latin1')).toContain('xl/workbook.xml');
});
