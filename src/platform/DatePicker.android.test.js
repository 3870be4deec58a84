import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { render, screen } from '@testing-library/react-native';
import { DatePicker } from './DatePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));

const { open: openDialog, dismiss: dismissDialog } = DateTimePickerAndroid;
const props = {
  value: '2027-01-12',
  minimumDate: '2027-01-11',
  maximumDate: '2027-01-22',
  onSelect: jest.fn(),
  onDismiss: jest.fn(),
};

function renderDialog() {
  render(<DatePicker {...props} />);
  return openDialog.mock.lastCall[0];
}

test('shows the same calendar days in a time zone behind UTC', () => {
  expect(renderDialog()).toMatchObject({
    value: new Date(2027, 0, 12),
    minimumDate: new Date(2027, 0, 11),
    maximumDate: new Date(2027, 0, 22, 23, 59, 59, 999),
  });
});

test('selects the local day of the chosen date', () => {
  renderDialog().onValueChange({}, new Date(2027, 0, 14, 23, 30));

  expect(props.onSelect).toHaveBeenCalledWith('2027-01-14');
});

test('reports a cancelled dialog', () => {
  renderDialog().onDismiss();

  expect(props.onDismiss).toHaveBeenCalledTimes(1);
});

test('a new callback does not reopen the dialog', () => {
  renderDialog();

  screen.rerender(<DatePicker {...props} onSelect={jest.fn()} />);

  expect(openDialog).toHaveBeenCalledTimes(1);
});

test('closes the dialog when it unmounts', () => {
  renderDialog();

  screen.unmount();

  expect(dismissDialog).toHaveBeenCalledWith('date');
});
