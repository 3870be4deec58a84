import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';

/** The backdrop of a file or its state. `style` sets the size. */
export function FileFrame({ style, children }) {
  return <View style={[useStyles().frame, style]}>{children}</View>;
}

const useStyles = createStyles(({ colors, tones, radii }) => ({
  frame: {
    justifyContent: 'center',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
    backgroundColor: tones.neutral.fill,
    overflow: 'hidden',
  },
}));
