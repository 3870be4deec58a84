import { fireEventAsync, renderAsync, screen } from '@testing-library/react-native';
import { Button } from '../base/Button';
import { ConfirmProvider, useConfirm } from './ConfirmProvider';

function RemoveButton({ onAnswer }) {
  const confirm = useConfirm();
  function handlePress() {
    confirm({ title: 'Remove it?' }).then(onAnswer);
  }
  return <Button title="Remove" onPress={handlePress} />;
}

test.each([
  ['Confirm', true],
  ['Cancel', false],
])('%s closes the dialog and resolves to %s', async (buttonName, expected) => {
  const onAnswer = jest.fn();
  await renderAsync(<RemoveButton onAnswer={onAnswer} />, { wrapper: ConfirmProvider });
  await fireEventAsync.press(screen.getByRole('button', { name: 'Remove' }));

  await fireEventAsync.press(screen.getByRole('button', { name: buttonName }));

  expect(onAnswer).toHaveBeenCalledWith(expected);
  expect(screen.queryByText('Remove it?')).not.toBeOnTheScreen();
});
