import { Animated } from 'react-native';

// On Android the toast animates in JavaScript, and each frame would be an update outside `act`.
jest.spyOn(Animated, 'spring').mockImplementation((value, { toValue }) => ({
  start(onEnd) {
    value.setValue(toValue);
    onEnd?.({ finished: true });
  },
  stop() {},
}));
