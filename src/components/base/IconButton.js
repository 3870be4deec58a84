import { StyleSheet } from 'react-native';
import { radii, sizes, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

/**
 * @param {object} props Other props go to the Pressable.
 * @param {string} props.icon
 * @param {string} props.label The accessible name.
 * @param {import('../../styles/theme').Tone} [props.tone] Adds a filled background.
 * @param {string} [props.color] The icon's color when there is no tone.
 */
export function IconButton({
  icon,
  label,
  tone,
  color = 'textMuted',
  disabled,
  style,
  ...pressableProps
}) {
  const { tones } = useTheme();
  const fill = tone && { backgroundColor: tones[tone].fill };
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      style={[styles.button, fill, disabled && styles.disabled, style]}
      {...pressableProps}
    >
      <Icon name={icon} color={tone ?? color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: sizes.target,
    height: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  disabled: { opacity: 0.45 },
});
