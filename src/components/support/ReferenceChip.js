import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { IconButton } from '../base/IconButton';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/**
 * A package or a file that belongs to a message. It takes `onPress` or `onRemove`, not both.
 * @param {{ icon: string, tone: string, title: string, subtitle: string, onPress?: () => void, onRemove?: () => void }} props
 */
export function ReferenceChip({ icon, tone, title, subtitle, onPress, onRemove }) {
  const styles = useStyles();
  const Container = onPress ? Touchable : View;
  return (
    <Container style={styles.chip} onPress={onPress}>
      <IconTile icon={icon} tone={tone} size={40} />
      <View style={styles.text}>
        <Text variant="secondaryBold" numberOfLines={1}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {subtitle}
        </Text>
      </View>
      {onRemove && <IconButton icon="close" label={`Remove ${title}`} onPress={onRemove} />}
    </Container>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: 6,
    borderRadius: radii.tile,
    backgroundColor: colors.background,
  },
  text: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
}));
