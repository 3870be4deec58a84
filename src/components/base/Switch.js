import { Switch as NativeSwitch } from 'react-native';
import { useTheme } from '../../styles/theme';

/**
 * The system's switch in the app's colors. `label` is the accessible name.
 * @param {{ label: string, value: boolean, disabled?: boolean, onChange: (value: boolean) => void }} props
 */
export function Switch({ label, value, disabled, onChange }) {
  const { colors } = useTheme();
  return (
    <NativeSwitch
      accessibilityLabel={label}
      value={value}
      disabled={disabled}
      trackColor={{ false: colors.borderStrong, true: colors.primary }}
      thumbColor={colors.white}
      onValueChange={onChange}
    />
  );
}
