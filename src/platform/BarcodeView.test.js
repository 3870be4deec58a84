import { fireEvent, render, screen } from '@testing-library/react-native';
import { BarcodeView } from './BarcodeView';

jest.mock('expo-camera', () => ({ CameraView: 'CameraView' }));
jest.useFakeTimers();

const FRAME_INTERVAL_MS = 33;
const TRACKING_NUMBER = '1Z999AA10123456784';
const POSTAL_CODE = '42033166';
const onScan = jest.fn();

function reportFrames(frameCount, barcodes) {
  for (let index = 0; index < frameCount; index += 1) {
    fireEvent(screen.root, 'barcodeScanned', { data: barcodes[index % barcodes.length] });
    jest.advanceTimersByTime(FRAME_INTERVAL_MS);
  }
}

test('30 identical reports in a second are one scan', () => {
  render(<BarcodeView onScan={onScan} />);

  reportFrames(30, [TRACKING_NUMBER]);

  expect(onScan.mock.calls).toEqual([[TRACKING_NUMBER]]);
});

test('a label that stays in view for ten seconds is one scan', () => {
  render(<BarcodeView onScan={onScan} />);

  reportFrames(300, [TRACKING_NUMBER]);

  expect(onScan).toHaveBeenCalledTimes(1);
});

test('two barcodes that alternate in view are one scan each', () => {
  render(<BarcodeView onScan={onScan} />);

  reportFrames(300, [TRACKING_NUMBER, POSTAL_CODE]);

  expect(onScan.mock.calls).toEqual([[TRACKING_NUMBER], [POSTAL_CODE]]);
});

test('a label that leaves the view and returns is scanned again', () => {
  render(<BarcodeView onScan={onScan} />);
  reportFrames(1, [TRACKING_NUMBER]);

  jest.advanceTimersByTime(3000);
  reportFrames(1, [TRACKING_NUMBER]);

  expect(onScan).toHaveBeenCalledTimes(2);
});

test('a new onScan callback does not rescan the label in view', () => {
  render(<BarcodeView onScan={jest.fn()} />);
  reportFrames(1, [TRACKING_NUMBER]);

  screen.rerender(<BarcodeView onScan={onScan} />);
  reportFrames(1, [TRACKING_NUMBER]);

  expect(onScan).not.toHaveBeenCalled();
});

test('turns the torch on', () => {
  render(<BarcodeView onScan={onScan} isTorchOn />);

  expect(screen.root).toHaveProp('enableTorch', true);
});
