import { fireEvent, render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

const onSelect = jest.fn();
const onDismiss = jest.fn();

async function renderPicker(value) {
  render(
    <DatePicker
      value={value}
      minimumDate="2027-01-11"
      maximumDate="2027-01-22"
      onSelect={onSelect}
      onDismiss={onDismiss}
    />,
  );
  await screen.findByText('Choose a date');
  return screen.UNSAFE_getByType('RNDateTimePicker');
}

function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
}

beforeEach(() => jest.useFakeTimers({ now: new Date(2027, 0, 8) }));

test('shows the same calendar day in a time zone behind UTC', async () => {
  const calendar = await renderPicker('2027-01-12');

  expect(calendar).toHaveProp('date', new Date(2027, 0, 12).getTime());
});

test('Done selects the local day of the chosen date', async () => {
  const calendar = await renderPicker('2027-01-12');
  const timestamp = new Date(2027, 0, 14, 23, 30).getTime();

  fireEvent(calendar, 'change', { nativeEvent: { timestamp } });
  pressButton('Done');

  expect(onSelect.mock.calls).toEqual([['2027-01-14']]);
});

test.each([
  [null, '2027-01-11'],
  ['2027-02-01', '2027-01-22'],
])('preselects a date within the range when the value is %p', async (value, expected) => {
  await renderPicker(value);

  pressButton('Done');

  expect(onSelect).toHaveBeenCalledWith(expected);
});

test('Close dismisses without a selection', async () => {
  await renderPicker('2027-01-12');

  pressButton('Close');

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onSelect).not.toHaveBeenCalled();
});
