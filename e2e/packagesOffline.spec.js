import { expect, test } from './support/fixtures';
import { createReadyPackage, receivePackage, setStatus } from './support/packages';
import { getPackageCard, openPackagesTab } from './support/packageScreens';
import { serverUrls } from './support/servers';

const getOfflineBanner = (page) => page.getByRole('status').filter({ hasText: 'Offline' });

async function loadListAndDisconnect(page, parcel) {
  await openPackagesTab(page);
  await getPackageCard(page, parcel.trackingNumber).waitFor();
  await page.context().setOffline(true);
}

function waitUntilPersisted(page, statusGroup) {
  return page.waitForFunction((keyPart) => {
    const queries = JSON.parse(localStorage.getItem('queryCache'))?.clientState.queries;
    return queries?.some(({ queryKey }) => queryKey.includes(keyPart));
  }, statusGroup);
}

test('a listed package opens offline, with its upload disabled', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);
  await loadListAndDisconnect(page, parcel);

  await getPackageCard(page, parcel.trackingNumber).click();

  await expect(page.getByRole('listitem')).toContainText('At Florida warehouse');
  await expect(getOfflineBanner(page)).toBeVisible();
  await expect(page.getByRole('button', { name: 'Upload invoice' })).toBeDisabled();
});

test('a package in an unopened tab opens after a restart with no server', async ({
  openApp,
  customer,
  staff,
}) => {
  const parcel = await createReadyPackage(staff, customer);
  const page = await openApp(customer);
  await openPackagesTab(page);
  await waitUntilPersisted(page, 'ready');
  // `setOffline` would also block the bundle, which a phone has locally.
  await page.route(`${serverUrls.api}/**`, (route) => route.abort());

  await page.reload();
  await page.getByRole('button', { name: '1 Ready' }).click();
  await getPackageCard(page, parcel.trackingNumber).click();

  await expect(page.getByRole('listitem').first()).toContainText('Ready for pickup');
  await expect(getOfflineBanner(page)).toBeVisible();
});

test('the list refreshes when the connection returns', async ({ openApp, customer, staff }) => {
  const parcel = await receivePackage(staff, customer);
  const page = await openApp(customer);
  await loadListAndDisconnect(page, parcel);
  await getOfflineBanner(page).waitFor();
  await setStatus(staff, parcel, 'in_transit');

  await page.context().setOffline(false);

  await expect(getPackageCard(page, parcel.trackingNumber)).toContainText('On the way to Jamaica');
  await expect(getOfflineBanner(page)).toBeHidden();
});
