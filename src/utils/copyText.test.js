import { act, render, screen } from '@testing-library/react-native';
import * as Clipboard from 'expo-clipboard';
import { ToastHost } from '../components/overlay/ToastHost';
import { copyText } from './copyText';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.useFakeTimers();

test('copies the text and confirms with a toast', async () => {
  Clipboard.setStringAsync.mockResolvedValue(true);
  render(<ToastHost />);

  await act(() => copyText('SJ104233', 'Account number'));

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith('SJ104233');
  expect(screen.getByText('Account number copied')).toBeOnTheScreen();
});

test('reports a clipboard failure', async () => {
  Clipboard.setStringAsync.mockRejectedValue(new Error('clipboard unavailable'));
  render(<ToastHost />);

  await act(() => copyText('SJ104233', 'Account number'));

  expect(screen.getByText('We couldn’t copy that')).toBeOnTheScreen();
});
