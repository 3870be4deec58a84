import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Touchable } from './Touchable';

/**
 * A bordered surface whose children are 12 pt apart. With `onPress` it is one button, and must
 * not contain another control.
 * @param {{ onPress?: () => void, style?: object, children: React.ReactNode }} props
 */
export function Card({ style, ...containerProps }) {
  const styles = useStyles();
  const Container = containerProps.onPress ? Touchable : View;
  return <Container style={[styles.card, style]} {...containerProps} />;
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  card: {
    gap: spacing.md,
    padding: 14,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
}));
