import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

const SPRING = { duration: 500, dampingRatio: 0.55 };

/**
 * Springs its children from `initialScale` to their full size, unless the system reduces motion.
 * @param {{ initialScale?: number, delayMs?: number, style?: object }} props
 */
export function ScaleIn({ initialScale = 0.4, delayMs = 0, style, children }) {
  const scale = useSharedValue(initialScale);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, SPRING)));
  }, [delayMs, scale]);

  return <Animated.View style={[style, scaleStyle]}>{children}</Animated.View>;
}
