import { useEffect } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

/**
 * Returns a shared value that eases to each `target`, or jumps to it if the system reduces motion.
 * @param {number} target
 * @param {{ initialValue?: number, durationMs?: number }} [options]
 * @returns {import('react-native-reanimated').SharedValue<number>}
 */
export function useEasedValue(target, { initialValue = target, durationMs = 250 } = {}) {
  const value = useSharedValue(initialValue);
  useEffect(() => {
    value.set(withTiming(target, { duration: durationMs }));
  }, [durationMs, target, value]);
  return value;
}
