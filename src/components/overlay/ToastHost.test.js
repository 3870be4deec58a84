import { act, renderAsync, screen, within } from '@testing-library/react-native';
import { showErrorToast, showSuccessToast } from '../../utils/toast';
import { Sheet } from './Sheet';
import { ToastHost } from './ToastHost';

jest.useFakeTimers();

function buildApp(isSheetOpen) {
  return (
    <>
      <Sheet visible={isSheetOpen} title="Edit tags" onClose={jest.fn()} />
      <ToastHost />
    </>
  );
}

test('shows a toast inside the open sheet, also after an earlier toast expires beneath it', async () => {
  await renderAsync(buildApp(false));
  await act(async () => showSuccessToast('Address copied'));
  await screen.rerenderAsync(buildApp(true));
  act(() => jest.advanceTimersByTime(10_000));

  await act(async () => showErrorToast('Not saved'));

  expect(within(screen.getByLabelText('Edit tags')).getByText('Not saved')).toBeOnTheScreen();
});

test('keeps a toast on screen when its sheet closes', async () => {
  await renderAsync(buildApp(false));
  await screen.rerenderAsync(buildApp(true));

  await act(async () => showSuccessToast('Tags saved'));
  await screen.rerenderAsync(buildApp(false));

  expect(screen.getByText('Tags saved')).toBeOnTheScreen();
});

test('does not bring an expired toast back when a sheet closes', async () => {
  await renderAsync(buildApp(false));
  await screen.rerenderAsync(buildApp(true));
  await act(async () => showSuccessToast('Tags saved'));
  act(() => jest.advanceTimersByTime(10_000));

  await screen.rerenderAsync(buildApp(false));

  expect(screen.queryByText('Tags saved')).not.toBeOnTheScreen();
});
