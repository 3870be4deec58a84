import { View } from 'react-native';
import { spacing } from '../../styles/theme';

/**
 * Lays its children out vertically. `gap` is a key of `theme.spacing`; `grow` takes the free space
 * of the parent, such as an equal share of a Row.
 * @param {{ gap?: string, align?: string, grow?: boolean, style?: object }} props
 */
export function Stack({ gap = 'md', align, grow = false, style, ...viewProps }) {
  const layout = { gap: spacing[gap], alignItems: align };
  return <View style={[layout, grow && { flex: 1 }, style]} {...viewProps} />;
}
