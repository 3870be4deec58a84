import { act, fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, ScrollView, TextInput } from 'react-native';
import { Sheet } from './Sheet';

test('scrolls the focused input into the space that the keyboard leaves', async () => {
  await renderAsync(<Sheet visible title="Reject this invoice" onClose={jest.fn()} />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.getInnerViewRef.mockReturnValue({});
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, onMeasured) => onMeasured(0, 340, 358, 96),
  });
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 200 } } });

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 336 } }));

  expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({ y: 252 });
});

test("asks to close on Android's back button", async () => {
  const onClose = jest.fn();
  await renderAsync(<Sheet visible title="Reject this invoice" onClose={onClose} />);

  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
