import { TextInput as NativeTextInput } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';

/** A themed TextInput with no border, which fills the row that frames it. */
export function TextInput({ style, ...inputProps }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <NativeTextInput
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.textMuted}
      cursorColor={colors.primary}
      style={[styles.input, style]}
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ colors, type }) => ({
  input: {
    ...type.input,
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    color: colors.text,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
}));
