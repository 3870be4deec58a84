import { renderAsync, screen } from '@testing-library/react-native';
import { AccessibilityInfo, Platform } from 'react-native';
import { Field } from './Field';

test('announces an error on iOS, which has no live regions', async () => {
  await renderAsync(<Field label="Phone" />);

  await screen.rerenderAsync(<Field label="Phone" error="Add the area code." />);

  expect(AccessibilityInfo.announceForAccessibilityWithOptions.mock.calls).toEqual(
    Platform.OS === 'ios' ? [['Add the area code.', { queue: true }]] : [],
  );
});
