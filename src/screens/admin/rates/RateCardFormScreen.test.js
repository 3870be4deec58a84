import { screen } from '@testing-library/react-native';
import { apiMock, getRequestBodies } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildEstimate, buildRateCard } from '../../../testing/builders/rates';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { RateCardFormScreen } from './RateCardFormScreen';

async function renderForm(overrides) {
  const card = buildRateCard({ effectiveFrom: '2027-01-08', ...overrides });
  apiMock
    .onGet(/rate-cards/)
    .reply(200, buildPage([buildRateCard({ effectiveFrom: '2027-01-01' })]));
  apiMock.onPost('/rate-cards/sample-estimate').reply(200, buildEstimate());
  apiMock.onPost('/rate-cards').reply(201, card);
  await renderScreen(RateCardFormScreen, {
    user: buildStaffUser({ role: 'admin' }),
    params: { card },
  });
  await screen.findAllByText('J$7,340');
}

test('sends a duty rate of 0', async () => {
  await renderForm();
  fillFields({ 'Duty rate': '0%' });

  await pressButton('Save rates');

  expect(getRequestBodies('post', '/rate-cards')).toMatchObject([{ dutyRatePct: 0 }]);
});

test('keeps every decimal of an unedited exchange rate', async () => {
  await renderForm({ usdToJmd: 158.4375 });

  await pressButton('Save rates');

  expect(getRequestBodies('post', '/rate-cards')).toMatchObject([{ usdToJmd: 158.4375 }]);
});

test('refuses a negative rate beside its field', async () => {
  await renderForm();
  fillFields({ 'First lb': '-800' });

  await pressButton('Save rates');

  expect(screen.getByRole('alert', { name: /can’t be negative/ })).toBeOnTheScreen();
  expect(getRequestBodies('post', '/rate-cards')).toEqual([]);
});

test('warns that saving replaces the card of the same date', async () => {
  await renderForm({ effectiveFrom: '2027-01-01' });

  expect(await screen.findByText(/This date already has rates/)).toBeOnTheScreen();
});

test('deletes a scheduled card after a confirmation', async () => {
  apiMock.onDelete('/rate-cards/scheduled-card').reply(204);
  await renderForm({ id: 'scheduled-card', period: 'scheduled' });

  await pressButton('Delete scheduled rates');
  await pressButton('Delete');

  expect(await screen.findByText('Scheduled rates deleted')).toBeOnTheScreen();
});
