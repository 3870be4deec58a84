import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { formatRecency } from '../../utils/formatDate';
import { Icon } from '../base/Icon';
import { Text } from '../base/Text';

/** @param {{ updatedAt?: number }} props */
export function OfflineBanner({ updatedAt }) {
  const styles = useStyles();
  return (
    <View accessible role="status" aria-live="polite" style={styles.banner}>
      <Icon name="cloud-offline-outline" size={18} color="white" />
      <Text variant="secondaryBold" color="white">
        Offline
      </Text>
      <Text variant="secondary" color="white" style={styles.detail}>
        {updatedAt ? `Last updated ${formatRecency(updatedAt)}` : 'Check your connection'}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginTop: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
    borderRadius: radii.input,
    backgroundColor: colors.offline,
  },
  detail: { flex: 1 },
}));
