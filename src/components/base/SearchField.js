import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

/**
 * @param {object} props Other props go to the TextInput.
 * @param {string} props.value
 * @param {(text: string) => void} props.onChangeText
 * @param {string} props.placeholder Also the accessible name.
 * @param {() => void} [props.onScan] Adds the barcode button.
 */
export function SearchField({ value, onChangeText, placeholder, onScan, ...inputProps }) {
  const styles = useStyles();
  return (
    <View style={styles.field}>
      <Icon name="search-outline" color="textMuted" style={styles.icon} />
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        {...inputProps}
      />
      {Boolean(value) && (
        <IconButton icon="close-circle" label="Clear search" onPress={() => onChangeText('')} />
      )}
      {onScan && (
        <IconButton icon="barcode-outline" label="Scan barcode" color="primary" onPress={onScan} />
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 2,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.input,
    backgroundColor: colors.surface,
  },
  icon: { marginLeft: spacing.md, marginRight: spacing.sm },
}));
