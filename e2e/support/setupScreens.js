// Each function completes one step of the set-up list, starting and ending on the Today screen.

import { expect } from '@playwright/test';
import { fillFields, pressButton } from './controls';
import { chooseDate, chooseFile } from './device';
import { buildPdf } from './files';

const WAREHOUSE_LINES = {
  'Florida air': {
    'Address line 1': '100 Example Cargo Way',
    'City, state, ZIP': 'Miami, FL 33166',
  },
  'Florida sea': {
    'Address line 1': '200 Example Port Road',
    'City, state, ZIP': 'Miami, FL 33178',
  },
  'China warehouse': {
    Phone: '020-5555-0142',
    'Province, city, district': '广东省广州市白云区',
    Street: '示例路88号',
    'Postal code': '510400',
  },
};
const RATE_UNITS = { 'Air USA': 'lb', 'Sea USA': 'cu ft', China: 'lb' };

async function saveForm(page, name) {
  await pressButton(page, name);
  await expect(page.getByRole('button', { name })).toBeHidden();
}

export async function addBranch(page, name) {
  await pressButton(page, /^Branches/);
  await pressButton(page, 'Add a branch');
  await fillFields(page, {
    'Branch name': name,
    'Opening hours': 'Mon–Fri 9 AM–5 PM',
    'Phone contact': 'Front desk',
  });
  await page.getByLabel('Parish').selectOption('St. Andrew');
  await saveForm(page, 'Save branch');
  await pressButton(page, 'Back');
}

export async function addWarehouseAddresses(page) {
  await pressButton(page, /^Warehouse addresses/);
  for (const [name, lines] of Object.entries(WAREHOUSE_LINES)) {
    await pressButton(page, new RegExp(`^${name}`));
    await fillFields(page, lines);
    await saveForm(page, 'Save address');
  }
  await pressButton(page, 'Back');
}

export async function addRateCards(page) {
  await pressButton(page, /^Rates/);
  for (const [name, unit] of Object.entries(RATE_UNITS)) {
    await page.getByRole('tab', { name }).click();
    await pressButton(page, 'Set new rates');
    await fillFields(page, {
      [`First ${unit}`]: '800',
      [`Each extra ${unit}`]: '500',
      'Minimum freight': '800',
      Handling: '300',
      'Duty rate': '0',
      'US$1 equals': '158',
    });
    await saveForm(page, 'Save rates');
  }
  await pressButton(page, 'Back');
}

export async function addDeliveryFee(page) {
  await pressButton(page, /^Delivery fees/);
  await fillFields(page, { 'St. Andrew': '800' });
  await saveForm(page, 'Save fees');
}

export async function publishCertificate(page) {
  await pressButton(page, /^Tax certificate/);
  await pressButton(page, 'Valid until');
  await chooseDate(page, '2099-12-31');
  await chooseFile(
    page.getByRole('button', { name: 'Choose a PDF' }),
    buildPdf({ name: 'certificate.pdf' }),
  );
  await saveForm(page, 'Publish certificate');
}
