import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { IconButton } from '../base/IconButton';

/**
 * A round translucent button for the Header. With `dot`, `label` should say what is new.
 * @param {{ icon: string, label: string, dot?: boolean, onPress: () => void }} props
 */
export function HeaderButton({ dot = false, ...buttonProps }) {
  const styles = useStyles();
  return (
    <View>
      <IconButton color="onHeader" style={styles.button} {...buttonProps} />
      {dot && <View style={styles.dot} />}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  button: { borderRadius: radii.round, backgroundColor: colors.headerControl },
  dot: {
    position: 'absolute',
    top: 9,
    right: 10,
    width: 10,
    height: 10,
    borderRadius: radii.round,
    backgroundColor: colors.accent,
    pointerEvents: 'none',
  },
}));
