import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { Text } from '../base/Text';
import { BackButton } from './BackButton';

// The header does not scroll, so its text scales less than the body's.
const MAX_FONT_SCALE = 1.4;

/**
 * The green header: a large title on a tab, or a centred title with `back`.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.eyebrow] A line above the title.
 * @param {string} [props.subtitle] A line below the title.
 * @param {boolean} [props.back] Adds the back button of a pushed screen.
 * @param {React.ReactNode} [props.actions] HeaderButtons or a Pill, on the right.
 * @param {React.ReactNode} [props.children] Shown below the title, 12 pt apart.
 */
export function Header({ title, eyebrow, subtitle, back = false, actions, children }) {
  const styles = useStyles();
  const { gradients, spacing } = useTheme();
  const insets = useSafeAreaInsets();
  const lineProps = {
    align: back ? 'center' : 'left',
    numberOfLines: 2,
    maxFontSizeMultiplier: MAX_FONT_SCALE,
  };
  const detailProps = { ...lineProps, variant: 'secondary', color: 'onHeaderMuted' };

  return (
    <LinearGradient
      colors={gradients.header}
      start={{ x: 0.45, y: 0 }}
      end={{ x: 0.55, y: 1 }}
      style={[styles.header, { paddingTop: Math.max(insets.top + spacing.sm, spacing.lg) }]}
    >
      <View style={styles.bar}>
        {back && (
          <View style={styles.side}>
            <BackButton />
          </View>
        )}
        <View style={back ? styles.centredTitles : styles.titles}>
          {Boolean(eyebrow) && <Text {...detailProps}>{eyebrow}</Text>}
          <Text role="heading" variant={back ? 'heading' : 'title'} color="onHeader" {...lineProps}>
            {title}
          </Text>
          {Boolean(subtitle) && <Text {...detailProps}>{subtitle}</Text>}
        </View>
        <View style={[styles.actions, back && styles.side]}>
          {actions || (back && <View style={styles.spacer} />)}
        </View>
      </View>
      {children}
    </LinearGradient>
  );
}

const useStyles = createStyles(({ spacing, radii, sizes }) => ({
  // With unequal corner radii, iOS would draw a background colour over the gradient.
  header: {
    gap: spacing.md,
    padding: spacing.lg,
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
  },
  bar: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  titles: { flex: 1 },
  centredTitles: { flexShrink: 1 },
  side: { flexGrow: 1 },
  spacer: { width: sizes.target },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
}));
