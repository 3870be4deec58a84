import Ionicons from '@expo/vector-icons/Ionicons';
import { useTheme } from '../../styles/theme';

/**
 * A decorative Ionicons glyph, hidden from screen readers. `color` is a key of `theme.colors`.
 * @param {{ name: string, size?: number, color?: string, style?: object }} props
 */
export function Icon({ name, size = 20, color = 'text', style }) {
  const { colors } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={colors[color]} style={style} />;
}
