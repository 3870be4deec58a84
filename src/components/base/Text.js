import { Text as NativeText } from 'react-native';
import { useTheme } from '../../styles/theme';

/**
 * @param {object} props Other props go to React Native's Text.
 * @param {string} [props.variant] A key of `theme.type`.
 * @param {string} [props.color] A key of `theme.colors`, which includes the tones.
 * @param {'left'|'center'|'right'} [props.align]
 */
export function Text({ variant = 'body', color = 'text', align, style, ...textProps }) {
  const { type, colors } = useTheme();
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        type[variant],
        { color: colors[color], textAlign: align, flexShrink: 1, minWidth: 0 },
        style,
      ]}
      {...textProps}
    />
  );
}
