import fs from 'node:fs/promises';
import { expect, test } from './support/fixtures';

const readClipboard = (page) => page.evaluate(() => navigator.clipboard.readText());
const openAddresses = (page) => page.getByRole('tab', { name: 'Addresses' }).click();

test('copying the air address fills the clipboard and shows a toast', async ({
  openApp,
  customer,
}) => {
  const page = await openApp(customer);
  await openAddresses(page);

  await page.getByRole('button', { name: 'Copy Florida air address' }).click();

  await expect(page.getByText('Florida air address copied')).toBeInViewport();
  expect((await readClipboard(page)).split('\n')).toEqual([
    customer.user.fullName,
    '100 Example Cargo Way',
    `Suite ${customer.user.accountNumber} AIR`,
    'Miami, FL 33166',
  ]);
});

test('a line of the China address is copied in Chinese', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await openAddresses(page);
  await page.getByRole('button', { name: /^China warehouse/ }).click();

  await page.getByRole('button', { name: 'Copy Street' }).click();

  await expect.poll(() => readClipboard(page)).toBe(`示例路88号 ${customer.user.accountNumber}`);
});

test('the tax certificate downloads as a PDF', async ({ openApp, customer }) => {
  const page = await openApp(customer);
  await openAddresses(page);
  await page.getByRole('button', { name: 'Tax certificate' }).click();

  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Download' }).click(),
  ]);

  expect(download.suggestedFilename()).toBe('Florida tax certificate.pdf');
  expect(await fs.readFile(await download.path(), 'latin1')).toMatch(/^%PDF-/);
});
