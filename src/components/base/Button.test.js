import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { Button } from './Button';

test('ignores a press while loading', async () => {
  const onPress = jest.fn();
  await renderAsync(<Button title="Save" loading onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Save' }));

  expect(onPress).not.toHaveBeenCalled();
});

test('says why it is disabled', async () => {
  await renderAsync(<Button title="Upload" disabledReason="You are offline" />);

  expect(screen.getByRole('button', { name: 'Upload' })).toBeDisabled();
  expect(screen.getByText('You are offline')).toBeOnTheScreen();
});
