import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

/** Presses a control once it appears, and waits for the mocked requests that the press starts. */
export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => {
    fireEvent.press(control);
  });
}

export const pressButton = (name) => pressControl('button', name);

/** @param {Record<string, string>} textByLabel */
export function fillFields(textByLabel) {
  for (const [label, text] of Object.entries(textByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), text);
  }
}

/** Picks the option whose value is `value` in a SelectField. */
export async function selectOption(label, value) {
  if (Platform.OS === 'android') {
    fireEvent(screen.getByLabelText(label), 'valueChange', value);
    return;
  }
  await pressButton(label);
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', value);
  await pressButton('Done');
}
