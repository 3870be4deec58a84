import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { spacing } from '../../styles/theme';
import { useBottomSpace } from './useBottomSpace';

/** The surface behind a Screen's `footer`. */
export function Footer({ children }) {
  const styles = useStyles();
  const { bottomInset } = useBottomSpace();
  return (
    <View style={[styles.footer, { paddingBottom: bottomInset + spacing.md }]}>{children}</View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
