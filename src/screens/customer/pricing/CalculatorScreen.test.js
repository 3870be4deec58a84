import { screen, waitFor } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildEstimate } from '../../../testing/builders/rates';
import { buildUser } from '../../../testing/builders/user';
import { createDeferred } from '../../../testing/createDeferred';
import { fillFields, pressButton, pressControl } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { CalculatorScreen } from './CalculatorScreen';

const TOTAL = 'J$7,340';

const mockEstimate = () => apiMock.onGet('/estimate');

function getRequestParams() {
  return apiMock.history.get.filter(({ url }) => url === '/estimate').map(({ params }) => params);
}

async function calculateEstimate(textByLabel) {
  fillFields(textByLabel);
  await screen.findByText(TOTAL);
}

beforeEach(() => {
  // A real debounce timer can fire between two steps, outside `act`.
  jest.useFakeTimers();
  mockEstimate().reply(200, buildEstimate());
});

test('sends numbers as people type them', async () => {
  await renderScreen(CalculatorScreen);

  await calculateEstimate({ Weight: '3,2', Value: '$1,250.50' });

  expect(getRequestParams()).toEqual([
    { mode: 'air_usa', weightLb: 3.2, valueUsd: 1250.5, accountType: 'individual' },
  ]);
});

test("uses the account's type", async () => {
  await renderScreen(CalculatorScreen, { user: buildUser({ accountType: 'business' }) });

  await calculateEstimate({ Weight: '3' });

  expect(getRequestParams()).toMatchObject([{ accountType: 'business' }]);
});

test('lets a signed-out visitor choose the account type', async () => {
  await renderScreen(CalculatorScreen, { user: null });
  await pressControl('radio', 'A business');

  await calculateEstimate({ Weight: '3' });

  expect(getRequestParams()).toMatchObject([{ accountType: 'business' }]);
});

test('sends the dimensions of sea cargo', async () => {
  await renderScreen(CalculatorScreen, { params: { mode: 'sea_usa' } });
  await pressButton(/box size/);

  await calculateEstimate({ Length: '40', Width: '40', Height: '27' });

  expect(getRequestParams()).toMatchObject([{ lengthIn: 40, widthIn: 40, heightIn: 27 }]);
});

test('keeps the previous total while the next one loads', async () => {
  await renderScreen(CalculatorScreen);
  await calculateEstimate({ Weight: '3' });
  mockEstimate().reply(() => createDeferred().promise);

  fillFields({ Weight: '30' });

  await waitFor(() => expect(getRequestParams()).toHaveLength(2));
  expect(screen.getByText(TOTAL)).toBeOnTheScreen();
});

test.each([
  [{ Weight: '1001' }, 'Enter 1,000 or less.'],
  [{ Value: '0' }, 'Enter a number greater than 0.'],
])('replaces the total with an error for %j', async (textByLabel, expectedError) => {
  await renderScreen(CalculatorScreen);
  await calculateEstimate({ Weight: '3' });

  fillFields(textByLabel);

  expect(await screen.findByText('Check the numbers above')).toBeOnTheScreen();
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

test('ignores an invalid weight after a switch to sea', async () => {
  await renderScreen(CalculatorScreen);
  fillFields({ Weight: '5000' });
  await screen.findByText('Enter 1,000 or less.');
  await pressControl('tab', 'Sea USA');

  await calculateEstimate({ Size: '12' });

  expect(getRequestParams()).toEqual([{ mode: 'sea_usa', cubicFt: 12, accountType: 'individual' }]);
});

test("shows the server's limit on the product of the dimensions", async () => {
  const fields = { cubicFt: 'The calculator goes up to 2,500 cu ft.' };
  mockEstimate().reply(422, { code: 'invalid_fields', message: 'Check the form.', fields });
  await renderScreen(CalculatorScreen, { params: { mode: 'sea_usa' } });
  await pressButton(/box size/);

  fillFields({ Length: '900', Width: '900', Height: '900' });

  expect(await screen.findByText(fields.cubicFt)).toBeOnTheScreen();
});

test('says when the service has no rate card', async () => {
  mockEstimate().reply(409, { code: 'estimate_unavailable', message: 'Estimate unavailable' });
  await renderScreen(CalculatorScreen);

  fillFields({ Weight: '3' });

  expect(await screen.findByText('Estimate unavailable')).toBeOnTheScreen();
});
