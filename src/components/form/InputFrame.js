import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';

/**
 * The bordered row around an input.
 * @param {{ focused?: boolean, invalid?: boolean, readOnly?: boolean }} props
 */
export function InputFrame({ focused, invalid, readOnly, children }) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.frame,
        readOnly && styles.readOnly,
        focused && styles.focused,
        invalid && styles.invalid,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii, sizes }) => ({
  frame: {
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingVertical: 1,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  // The padding shrinks as the border grows, so that the text does not move.
  focused: {
    paddingHorizontal: 13,
    paddingVertical: 0,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  invalid: { borderColor: colors.danger },
  readOnly: { backgroundColor: tones.neutral.fill },
}));
