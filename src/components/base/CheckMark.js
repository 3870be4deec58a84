import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Icon } from './Icon';

/**
 * The decorative circle of a selectable item, whose own role announces the state.
 * @param {{ checked: boolean }} props
 */
export function CheckMark({ checked }) {
  const styles = useStyles();
  return (
    <View style={[styles.circle, checked && styles.checked]}>
      {checked && <Icon name="checkmark-sharp" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  circle: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.borderStrong,
    borderRadius: radii.round,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
