import { useWindowDimensions } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { TextInput } from '../base/TextInput';

const CHARACTERS_PER_ROW = 22;
const MAX_ROW_COUNT = 5;

function estimateRowCount(text, fontScale) {
  return text.split('\n').length + Math.floor((text.length * fontScale) / CHARACTERS_PER_ROW);
}

/** An input that grows with its text, up to MAX_ROW_COUNT rows. */
export function MessageInput({ value, onChangeText }) {
  const styles = useStyles();
  const { fontScale } = useWindowDimensions();
  return (
    <TextInput
      multiline
      aria-label="Message"
      placeholder="Write a message"
      rows={Math.min(estimateRowCount(value, fontScale), MAX_ROW_COUNT)}
      value={value}
      style={styles.input}
      onChangeText={onChangeText}
    />
  );
}

const useStyles = createStyles(({ colors, spacing, sizes }) => ({
  input: {
    minHeight: sizes.target,
    paddingTop: 11,
    paddingBottom: 11,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: sizes.target / 2,
    backgroundColor: colors.background,
  },
}));
