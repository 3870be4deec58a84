import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../styles/theme';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Text } from './Text';
import { Touchable } from './Touchable';

/**
 * A row for a ListCard or a Sheet.
 * @param {object} props Other props go to the Pressable.
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {string} [props.icon] Shown in an IconTile of `tone`.
 * @param {import('../../styles/theme').Tone} [props.tone]
 * @param {boolean} [props.destructive]
 * @param {React.ReactNode} [props.leading] Replaces the IconTile.
 * @param {string} [props.value] Muted text on the right, such as a time.
 * @param {React.ReactNode} [props.trailing] Replaces the chevron; `null` removes it. Not a control.
 * @param {React.ReactNode} [props.action] A control of its own, on the right.
 * @param {boolean} [props.disabled]
 * @param {() => void} [props.onPress]
 * @param {boolean} [props.compact] Less padding, for a ListCard without dividers.
 */
export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  destructive = false,
  compact = false,
  leading,
  value,
  trailing,
  action,
  ...containerProps
}) {
  const { onPress, disabled } = containerProps;
  const Container = onPress ? Touchable : View;
  const chevron = onPress && <Icon name="chevron-forward" size={18} color="textMuted" />;
  return (
    <View style={styles.row}>
      <Container
        style={[styles.content, compact && styles.compact, disabled && styles.disabled]}
        {...containerProps}
      >
        {leading ?? (icon && <IconTile icon={icon} tone={destructive ? 'danger' : tone} />)}
        <View style={styles.text}>
          <Text variant="label" color={destructive ? 'danger' : 'text'}>
            {title}
          </Text>
          {Boolean(subtitle) && (
            <Text variant="secondary" color="textMuted">
              {subtitle}
            </Text>
          )}
        </View>
        {Boolean(value) && (
          <Text variant="caption" color="textMuted" align="right" style={styles.value}>
            {value}
          </Text>
        )}
        {trailing === undefined ? chevron : trailing}
      </Container>
      {action}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  content: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  compact: { paddingVertical: spacing.xs },
  text: { flex: 1 },
  value: { maxWidth: '35%' },
  disabled: { opacity: 0.55 },
});
