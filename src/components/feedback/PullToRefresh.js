import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useTheme } from '../../styles/theme';

/**
 * A `refreshControl` that spins for the user's pull only, never for a background refetch.
 * @param {{ onRefresh: () => Promise<unknown> }} props
 */
export function PullToRefresh({ onRefresh, ...controlProps }) {
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh() {
    setIsRefreshing(true);
    try {
      await onRefresh();
    } finally {
      setIsRefreshing(false);
    }
  }

  return (
    <RefreshControl
      // A refetch stays pending for as long as the device is offline.
      refreshing={isRefreshing && isOnline}
      tintColor={colors.primary}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
      onRefresh={handleRefresh}
      {...controlProps}
    />
  );
}
