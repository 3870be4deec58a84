import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/**
 * While `isEnabled`, Android's back button calls `onPress` instead of leaving the focused screen.
 * Of several callers, the one that was enabled last receives the press.
 * @param {boolean} isEnabled
 * @param {() => void} onPress
 */
export function useBackButton(isEnabled, onPress) {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (Platform.OS !== 'android' || !isEnabled || !isFocused) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handlePress();
      return true;
    });
    return () => subscription.remove();
  }, [isEnabled, isFocused]);
}
