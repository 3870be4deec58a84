import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Badge } from '../base/Badge';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/** @param {{ title: string, icon: string, count?: number, selected: boolean, onPress: () => void }} props */
export function TabBarItem({ title, icon, count, selected, onPress }) {
  const color = selected ? 'primary' : 'textMuted';
  return (
    <Touchable
      role="tab"
      aria-selected={selected}
      aria-label={count ? `${title}, ${count} new` : title}
      style={styles.tab}
      onPress={onPress}
    >
      <Icon name={selected ? icon : `${icon}-outline`} size={24} color={color} />
      <Text
        variant={selected ? 'captionBold' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={1.15}
      >
        {title}
      </Text>
      <Badge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // At 320 pt an equal share is narrower than the longest title, so a tab sizes to its content.
  tab: { flexGrow: 1, minWidth: 60, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  badge: { position: 'absolute', top: spacing.xs, left: '54%' },
});
