import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { PickerFrame } from './PickerFrame';

/** SelectField's control on Android: an invisible native picker over the app's own frame. */
export function DialogSelect({
  ref,
  label,
  placeholder,
  options,
  selectedOption,
  invalid,
  onChange,
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <PickerFrame
        text={selectedOption?.label}
        placeholder={placeholder}
        focused={isFocused}
        invalid={invalid}
      />
      <Picker
        ref={ref}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={selectedOption?.value ?? ''}
        style={styles.picker}
        onValueChange={(value) => onChange(value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      >
        {!selectedOption && (
          <Picker.Item value="" label={placeholder} color={colors.textMuted} enabled={false} />
        )}
        {options.map((option) => (
          <Picker.Item
            key={option.value}
            value={option.value}
            label={option.label}
            color={colors.text}
          />
        ))}
      </Picker>
    </View>
  );
}

const useStyles = createStyles(({ colors, type }) => ({
  picker: {
    ...type.input,
    position: 'absolute',
    width: '100%',
    height: '100%',
    color: colors.surface,
    backgroundColor: colors.surface,
    // TalkBack skips a view whose opacity is 0.
    opacity: 0.01,
  },
}));
