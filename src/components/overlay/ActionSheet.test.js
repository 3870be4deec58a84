import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ActionSheet } from './ActionSheet';

const takePhoto = jest.fn();
const actions = [{ title: 'Take photo', icon: 'camera-outline', onPress: takePhoto }];

function buildSheet(visible) {
  return (
    <ActionSheet visible={visible} title="Add invoice" actions={actions} onClose={jest.fn()} />
  );
}

test('runs the chosen action only after the sheet is gone', async () => {
  await renderAsync(buildSheet(true));
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  expect(takePhoto).not.toHaveBeenCalled();

  await screen.rerenderAsync(buildSheet(false));

  expect(takePhoto).toHaveBeenCalledTimes(1);
});

test('does not repeat an earlier action when closed without a choice', async () => {
  await renderAsync(buildSheet(true));
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await screen.rerenderAsync(buildSheet(false));
  await screen.rerenderAsync(buildSheet(true));

  await screen.rerenderAsync(buildSheet(false));

  expect(takePhoto).toHaveBeenCalledTimes(1);
});
