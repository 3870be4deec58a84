import { View } from 'react-native';
import { spacing } from '../../styles/theme';

/**
 * Lays its children out horizontally. `gap` is a key of `theme.spacing`.
 * @param {{ gap?: string, align?: string, justify?: string, wrap?: boolean, style?: object }} props
 */
export function Row({ gap = 'md', align = 'center', justify, wrap = false, style, ...viewProps }) {
  const layout = {
    flexDirection: 'row',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    gap: spacing[gap],
    alignItems: align,
    justifyContent: justify,
  };
  return <View style={[layout, style]} {...viewProps} />;
}
