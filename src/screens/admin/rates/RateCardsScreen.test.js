import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildRateCard } from '../../../testing/builders/rates';
import { buildToday } from '../../../testing/builders/today';
import { buildStaffUser } from '../../../testing/builders/user';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { RateCardsScreen } from './RateCardsScreen';

const CURRENT_CARD = buildRateCard();
const SCHEDULED_CARD = buildRateCard({ id: 'rate-card-2', effectiveFrom: '2027-03-01' });
const PAST_CARD = buildRateCard({ id: 'rate-card-0', effectiveFrom: '2026-06-01' });

function renderRates(history, currentCards) {
  apiMock.onGet('/today').reply(200, buildToday({ date: '2027-01-08' }));
  apiMock.onGet('/rate-cards').reply(200, buildPage(currentCards));
  apiMock.onGet('/rate-cards/history').reply(200, buildPage(history));
  return renderScreen(RateCardsScreen, { user: buildStaffUser({ role: 'admin' }) });
}

test('labels the scheduled, current and past cards', async () => {
  await renderRates([SCHEDULED_CARD, CURRENT_CARD, PAST_CARD], [CURRENT_CARD]);

  const labels = await screen.findAllByText(/^(Scheduled|In force|Past)$/);

  expect(labels.map((label) => label.props.children)).toEqual(['Scheduled', 'In force', 'Past']);
});

test('labels a card as scheduled when none is in force', async () => {
  await renderRates([SCHEDULED_CARD], []);

  expect(await screen.findByText('Scheduled')).toBeOnTheScreen();
});

test('starts new rates from the current card and the server’s date', async () => {
  const { onNavigate } = await renderRates([CURRENT_CARD], [CURRENT_CARD]);
  await screen.findByText('In force');

  await pressButton('Set new rates');

  expect(onNavigate).toHaveBeenCalledWith('RateCardForm', {
    card: expect.objectContaining({ firstUnitJmd: 800, effectiveFrom: '2027-01-08' }),
  });
});
