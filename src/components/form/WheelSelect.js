import { Picker } from '@react-native-picker/picker';
import { useImperativeHandle, useState } from 'react';
import { Keyboard } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Button } from '../base/Button';
import { Touchable } from '../base/Touchable';
import { Sheet } from '../overlay/Sheet';
import { PickerFrame } from './PickerFrame';

/** SelectField's control on iOS: the picker's wheel in a Sheet, committed by Done. */
export function WheelSelect({
  ref,
  label,
  placeholder,
  options,
  selectedOption,
  invalid,
  onChange,
}) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const [draftValue, setDraftValue] = useState();
  // The wheel shows its first row without reporting it.
  const wheelValue = draftValue ?? options[0]?.value ?? '';

  function openSheet() {
    Keyboard.dismiss();
    setDraftValue(selectedOption?.value);
    setIsOpen(true);
  }

  function commitValue() {
    onChange(wheelValue);
    setIsOpen(false);
  }

  useImperativeHandle(ref, () => ({ focus: openSheet }));

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={selectedOption?.label ?? placeholder}
        onPress={openSheet}
      >
        <PickerFrame
          text={selectedOption?.label}
          placeholder={placeholder}
          focused={isOpen}
          invalid={invalid}
        />
      </Touchable>
      <Sheet
        visible={isOpen}
        title={label}
        footer={<Button title="Done" onPress={commitValue} />}
        onClose={() => setIsOpen(false)}
      >
        <Picker
          selectedValue={wheelValue}
          itemStyle={styles.item}
          onValueChange={(value) => setDraftValue(value)}
        >
          {options.map((option) => (
            <Picker.Item key={option.value} value={option.value} label={option.label} />
          ))}
        </Picker>
      </Sheet>
    </>
  );
}

const useStyles = createStyles(({ colors, type }) => ({
  item: { ...type.input, fontSize: 20, color: colors.text },
}));
