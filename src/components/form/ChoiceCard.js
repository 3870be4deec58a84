import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { CheckMark } from '../base/CheckMark';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';
import { Touchable } from '../base/Touchable';

/**
 * One option of a ChoiceField.
 * @param {{ option: import('../overlay/OptionSheet').Option, selected: boolean, style?: object, onPress: () => void }} props
 */
export function ChoiceCard({ option, selected, style, onPress }) {
  const styles = useStyles();
  const detailColor = selected ? 'success' : 'textMuted';
  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      style={[styles.card, selected && styles.selected, style]}
      onPress={onPress}
    >
      {option.icon ? (
        <Icon name={option.icon} size={22} color={detailColor} />
      ) : (
        <CheckMark checked={selected} />
      )}
      <View style={styles.text}>
        <Text variant="label" color={selected ? 'success' : 'text'}>
          {option.label}
        </Text>
        {Boolean(option.description) && (
          <Text variant="caption" color={detailColor}>
            {option.description}
          </Text>
        )}
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
  },
  selected: {
    padding: spacing.md - 1,
    borderWidth: 2,
    borderColor: colors.primary,
    backgroundColor: tones.success.fill,
  },
  text: { flexShrink: 1 },
}));
