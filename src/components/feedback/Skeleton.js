import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { spacing } from '../../styles/theme';

/** Pulses its SkeletonBlocks together and announces them as "Loading". */
export function Skeleton({ children }) {
  const isMotionReduced = useReducedMotion();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    if (!isMotionReduced) opacity.set(withRepeat(withTiming(0.55, { duration: 800 }), -1, true));
  }, [isMotionReduced, opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.group, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.md } });
