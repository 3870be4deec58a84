import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Text } from './Text';

const MAX_COUNT = 99;

/**
 * An unread count. It renders nothing at 0.
 * @param {{ count?: number, style?: object }} props
 */
export function Badge({ count, style }) {
  const styles = useStyles();
  if (!count) return null;
  return (
    <View style={[styles.badge, style]}>
      <Text variant="captionBold" color="onAccent" maxFontSizeMultiplier={1.15}>
        {count > MAX_COUNT ? `${MAX_COUNT}+` : count}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  badge: {
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: 5,
    paddingVertical: 1,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
  },
}));
