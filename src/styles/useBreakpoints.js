import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;
const MIN_REGULAR_HEIGHT = 640;

/**
 * Large text makes a window narrow too, because less of it fits on a line.
 * @returns {{ isNarrow: boolean, isShort: boolean }}
 */
export function useBreakpoints() {
  const { width, height, fontScale } = useWindowDimensions();
  return { isNarrow: width / fontScale < MIN_REGULAR_WIDTH, isShort: height < MIN_REGULAR_HEIGHT };
}
