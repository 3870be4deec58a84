import { readPushes } from './support/device';
import { expect, test } from './support/fixtures';
import { receivePackage } from './support/packages';
import { waitForPushRegistration } from './support/push';

const findTrackingNumber = (page, parcel) =>
  page.getByText(parcel.trackingNumber, { exact: true }).filter({ visible: true });

test('a push opens its package from a cold start', async ({ openApp, customer, staff }) => {
  const firstPage = await openApp(customer);
  await waitForPushRegistration(firstPage);
  const parcel = await receivePackage(staff, customer);
  await expect.poll(() => readPushes(firstPage)).toHaveLength(1);
  const [launchPush] = await readPushes(firstPage);
  await firstPage.close();

  const page = await openApp(customer, { launchPush });

  await expect(page.getByRole('heading', { name: 'Timeline' })).toBeVisible();
  await expect(findTrackingNumber(page, parcel)).toBeVisible();
});

for (const [pushPermission, buttonName] of [
  ['undetermined', 'Turn on notifications'],
  ['blocked', 'Open settings'],
]) {
  test(`pushes arrive after “${buttonName}” on Home`, async ({ openApp, customer, staff }) => {
    const page = await openApp(customer, { pushPermission });

    await page.getByRole('button', { name: buttonName }).click();
    await waitForPushRegistration(page);
    const parcel = await receivePackage(staff, customer);

    await expect.poll(() => readPushes(page)).toMatchObject([{ packageId: parcel.id }]);
    await expect(page.getByRole('button', { name: buttonName })).toBeHidden();
  });
}

test('marking all as read clears the bell', async ({ openApp, customer, staff }) => {
  await receivePackage(staff, customer);
  await receivePackage(staff, customer);
  const page = await openApp(customer);
  await page.getByRole('button', { name: 'Notifications, 2 unread' }).click();

  await page.getByRole('button', { name: 'Mark all as read' }).click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('button', { name: 'Notifications', exact: true })).toBeVisible();
});
