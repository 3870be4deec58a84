import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/**
 * @returns {{ tabBarHeight: number, bottomInset: number }} Inside tabs `bottomInset` is 0, because
 *   the tab bar covers the home bar.
 */
export function useBottomSpace() {
  const tabBarHeight = useContext(BottomTabBarHeightContext) ?? 0;
  const insets = useSafeAreaInsets();
  return { tabBarHeight, bottomInset: tabBarHeight > 0 ? 0 : insets.bottom };
}
