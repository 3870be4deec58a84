import { screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildRateCard } from '../../../testing/builders/rates';
import { pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { RateSheetScreen } from './RateSheetScreen';

const seaCard = buildRateCard({ mode: 'sea_usa', basis: 'per_cuft', firstUnitJmd: 2500 });

function renderRateSheet(rateCards) {
  apiMock.onGet('/rate-cards').reply(200, buildPage(rateCards));
  return renderScreen(RateSheetScreen, { user: null });
}

test('compares the services that have a card, with air first', async () => {
  await renderRateSheet([seaCard, buildRateCard()]);

  const expectedRow = 'First unit: Air USA J$800, Sea USA J$2,500';
  expect(await screen.findByLabelText(expectedRow)).toBeOnTheScreen();
});

test('opens the calculator on the chosen service', async () => {
  const { onNavigate } = await renderRateSheet([seaCard]);

  await pressButton('Estimate for Sea USA');

  expect(onNavigate).toHaveBeenCalledWith('Calculator', { mode: 'sea_usa' });
});

test('says when no rates are published', async () => {
  await renderRateSheet([]);

  expect(await screen.findByText('No rates yet')).toBeOnTheScreen();
});
