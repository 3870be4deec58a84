import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const TONE_ICONS = { success: 'checkmark-circle', warning: 'warning', danger: 'alert-circle' };

/**
 * A notice with a title, a message or both.
 * @param {object} props
 * @param {import('../../styles/theme').Tone} [props.tone] `danger` is announced as an alert.
 * @param {string} [props.icon] Defaults to the tone's icon.
 * @param {string} [props.title]
 * @param {string} [props.message]
 * @param {() => void} [props.onPress]
 */
export function Banner({ tone = 'info', icon, title, message, onPress }) {
  const { tones } = useTheme();
  const style = [styles.banner, { backgroundColor: tones[tone].fill }];
  const content = (
    <>
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-circle'}
        size={title ? 24 : 20}
        color={tone}
      />
      <View style={styles.text}>
        {Boolean(title) && (
          <Text variant="label" color={tone}>
            {title}
          </Text>
        )}
        {Boolean(message) && (
          <Text variant="secondary" color={tone}>
            {message}
          </Text>
        )}
      </View>
    </>
  );

  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={style}>
        {content}
      </View>
    );
  }
  return (
    <Touchable style={style} onPress={onPress}>
      {content}
      <Icon name="chevron-forward" size={18} color={tone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: 14,
    borderRadius: radii.card,
  },
  text: { flex: 1 },
});
