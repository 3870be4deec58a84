import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { useForm } from 'react-hook-form';
import { NumberField } from './NumberField';

function ValueForm(fieldProps) {
  const { control } = useForm({ mode: 'onChange' });
  return (
    <NumberField
      control={control}
      name="value"
      label="Value"
      prefix="US$"
      max={1000}
      {...fieldProps}
    />
  );
}

test.each([
  ['0', 'Enter a number greater than 0.'],
  ['1,000.01', 'Enter 1,000 or less.'],
  ['J$500', 'Enter this amount in US$.'],
  ['-4', 'This can’t be negative.'],
])('keeps the text %j and shows %j', async (text, message) => {
  await renderAsync(<ValueForm />);

  await fireEventAsync.changeText(screen.getByLabelText('Value'), text);

  expect(screen.getByRole('alert', { name: message })).toBeOnTheScreen();
  expect(screen.getByLabelText('Value')).toHaveDisplayValue(text);
});

test.each(['0', '$1,000', '3,2'])('accepts %j with allowZero', async (text) => {
  await renderAsync(<ValueForm allowZero />);

  await fireEventAsync.changeText(screen.getByLabelText('Value'), text);

  expect(screen.queryByRole('alert')).not.toBeOnTheScreen();
});
