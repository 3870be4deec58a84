import { act, screen } from '@testing-library/react-native';
import { apiMock } from '../../../testing/apiMock';
import { buildPage } from '../../../testing/builders/page';
import { buildStaffUser } from '../../../testing/builders/user';
import { fillFields, pressButton } from '../../../testing/interactions';
import { renderScreen } from '../../../testing/renderScreen';
import { ClosureDatesScreen } from './ClosureDatesScreen';

const CLOSURE = { date: '2027-01-20', reason: 'Stocktaking' };

function renderClosures(closures) {
  apiMock.onGet('/closure-dates').reply(200, buildPage(closures));
  return renderScreen(ClosureDatesScreen, { user: buildStaffUser({ role: 'admin' }) });
}

test('lists a date after closing it', async () => {
  const { platform } = await renderClosures([]);
  await screen.findByText('No closures planned');
  apiMock.onPost('/closure-dates', CLOSURE).reply(201, CLOSURE);
  apiMock.onGet('/closure-dates').reply(200, buildPage([CLOSURE]));
  await pressButton('Date to close');
  await act(async () => screen.UNSAFE_getByType(platform.DatePicker).props.onSelect(CLOSURE.date));
  fillFields({ 'Reason (optional)': CLOSURE.reason });

  await pressButton('Close this date');

  expect(await screen.findByText('Wed 20 Jan is closed')).toBeOnTheScreen();
  expect(await screen.findByText('Wednesday · Stocktaking')).toBeOnTheScreen();
});

test('reopens a date after asking', async () => {
  apiMock.onDelete('/closure-dates/2027-01-20').reply(204);
  await renderClosures([CLOSURE]);

  await pressButton('Reopen Wed 20 Jan');
  await pressButton('Reopen date');

  expect(await screen.findByText('Wed 20 Jan is open again')).toBeOnTheScreen();
});
