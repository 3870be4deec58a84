import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { PARISH_OPTIONS } from '../../constants/parishes';
import { WheelSelect } from './WheelSelect';

const onChange = jest.fn();

async function openWheel() {
  await renderAsync(
    <WheelSelect
      label="Parish"
      placeholder="Choose"
      options={PARISH_OPTIONS}
      onChange={onChange}
    />,
  );
  await fireEventAsync.press(screen.getByRole('button', { name: 'Parish' }));
}

test('Done selects the first option when the wheel was not turned', async () => {
  await openWheel();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Done' }));

  expect(onChange).toHaveBeenCalledWith('Kingston');
});

test('Close selects nothing', async () => {
  await openWheel();

  await fireEventAsync.press(screen.getByRole('button', { name: 'Close' }));

  expect(onChange).not.toHaveBeenCalled();
});
