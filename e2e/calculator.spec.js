import { test as appTest, expect } from './support/fixtures';

const test = appTest.extend({
  /** `setAirRate(changes)` edits the air card in force until the test ends. */
  setAirRate: async ({ admin }, provide) => {
    const { items } = await admin.api.get('/rate-cards');
    const { id, ...card } = items.find(({ mode }) => mode === 'air_usa');
    await provide((changes) => admin.api.post('/rate-cards', { ...card, ...changes }));
    await admin.api.post('/rate-cards', card);
  },
});

test('3.2 lb by air totals J$2,600', async ({ openApp, customer, setAirRate }) => {
  await setAirRate({
    firstUnitJmd: 800,
    additionalUnitJmd: 500,
    minChargeJmd: 800,
    handlingJmd: 300,
    dutyRatePct: 0,
  });
  const page = await openApp(customer);
  await page.getByRole('button', { name: 'Calculator' }).click();

  await page.getByLabel('Weight').fill('3.2');

  await expect(page.getByText('J$2,600')).toBeVisible();
});

test('a visitor sees duty added once the value passes the duty-free limit', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Calculator' }).click();
  await page.getByLabel('Weight').fill('3.2');
  await page.getByLabel('Value').fill('100');
  await page.getByText('Duty-free up to US$100.00').waitFor();

  await page.getByLabel('Value').fill('150');

  await expect(page.getByText('J$7,340')).toBeVisible();
});

test('a visitor goes from the rate sheet to a sea estimate by box size', async ({ openApp }) => {
  const page = await openApp();
  await page.getByRole('button', { name: 'Rate sheet' }).click();
  await page.getByRole('button', { name: 'Estimate for Sea USA' }).click();
  await page.getByRole('button', { name: 'box size' }).click();

  await page.getByLabel('Length').fill('40');
  await page.getByLabel('Width').fill('40');
  await page.getByLabel('Height').fill('27');

  await expect(page.getByText('Billed as 25 cu ft', { exact: true })).toBeVisible();
});
