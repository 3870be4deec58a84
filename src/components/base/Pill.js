import { StyleSheet, View } from 'react-native';
import { radii, spacing, useTheme } from '../../styles/theme';
import { Icon } from './Icon';
import { Text } from './Text';

/**
 * A read-only status or tag. Put it in a Row, since a column stretches it.
 * @param {{ label: string, tone?: import('../../styles/theme').Tone|'onHeader', icon?: string }} props
 */
export function Pill({ label, tone = 'neutral', icon }) {
  const { tones, colors } = useTheme();
  const backgroundColor = tone === 'onHeader' ? colors.headerControl : tones[tone].fill;
  return (
    <View style={[styles.pill, { backgroundColor }]}>
      {icon && <Icon name={icon} size={13} color={tone} />}
      <Text variant="captionBold" color={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.header,
  },
});
