import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: 'white',
  accent: 'onAccent',
  soft: 'success',
  neutral: 'neutral',
  danger: 'danger',
  onHeader: 'onHeader',
  link: 'primary',
  linkOnHeader: 'onHeader',
};

/**
 * @param {object} props Other props go to the Pressable.
 * @param {string} props.title
 * @param {keyof typeof CONTENT_COLORS} [props.variant]
 * @param {string} [props.icon]
 * @param {boolean} [props.compact] 44 pt high instead of 52.
 * @param {boolean} [props.loading] Shows a spinner and ignores presses.
 * @param {boolean} [props.disabled]
 * @param {string|false} [props.disabledReason] Disables the button and is shown beneath it.
 * @param {object} [props.style] Applies to the container of the button and the reason.
 */
export function Button({
  title,
  variant = 'primary',
  icon,
  compact = false,
  loading = false,
  disabled = false,
  disabledReason,
  style,
  ...pressableProps
}) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  const color = CONTENT_COLORS[variant];
  const isDisabled = disabled || Boolean(disabledReason);
  const isCompact = compact || variant === 'link' || variant === 'linkOnHeader';

  return (
    <View style={[styles.container, style]}>
      <Touchable
        aria-busy={loading}
        disabled={isDisabled || loading}
        style={[
          styles.button,
          isCompact && styles.compact,
          styles[variant],
          isDisabled && styles.disabled,
        ]}
        {...pressableProps}
      >
        {variant === 'primary' && (
          <LinearGradient colors={gradients.button} style={StyleSheet.absoluteFill} />
        )}
        {loading && <ActivityIndicator aria-hidden color={colors[color]} />}
        {!loading && icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
        <Text variant={isCompact ? 'bodyBold' : 'button'} color={color} align="center">
          {title}
        </Text>
      </Touchable>
      {Boolean(disabledReason) && (
        <Text variant="caption" color="textMuted" align="center">
          {disabledReason}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  container: { gap: spacing.sm },
  button: {
    minHeight: sizes.control,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    overflow: 'hidden',
  },
  compact: {
    minHeight: sizes.target,
    gap: 6,
    paddingHorizontal: spacing.md,
    borderRadius: radii.input,
  },
  disabled: { opacity: 0.45 },
  primary: { backgroundColor: colors.brand },
  accent: { backgroundColor: colors.accent },
  soft: { backgroundColor: tones.success.fill },
  neutral: { backgroundColor: tones.neutral.fill },
  danger: { backgroundColor: tones.danger.fill },
  onHeader: { backgroundColor: colors.headerControl },
  link: { paddingHorizontal: 0 },
  linkOnHeader: { paddingHorizontal: 0 },
}));
