import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A small rounded button, for suggestions, tags and filters.
 * @param {object} props Other props go to the Pressable.
 * @param {string} props.label
 * @param {boolean} [props.selected]
 * @param {'button'|'radio'|'checkbox'} [props.role] The last two announce `selected`.
 * @param {string} [props.icon]
 * @param {string} [props.trailingIcon]
 */
export function Chip({
  label,
  selected = false,
  role = 'button',
  icon,
  trailingIcon,
  ...pressableProps
}) {
  const styles = useStyles();
  const color = selected ? 'success' : 'text';
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...pressableProps}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="secondaryBold" color={color}>
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  target: { maxWidth: '100%', minHeight: sizes.target, justifyContent: 'center' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.header,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: tones.success.fill },
}));
