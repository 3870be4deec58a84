import { act } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';

/** Presses Android's back button. */
export async function pressBackButton() {
  await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
}
