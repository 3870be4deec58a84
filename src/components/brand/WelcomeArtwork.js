import { StyleSheet, View } from 'react-native';
import { Circle, Path, Svg } from 'react-native-svg';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';
import { Card } from '../base/Card';
import { Icon } from '../base/Icon';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { ScaleIn } from '../feedback/ScaleIn';

const RING_RADII = [70, 120, 170];
const CARD_DELAY_MS = 120;
const RINGS_SIZE = 344;
const ORIGINS = [
  { label: 'USA', icon: 'airplane', style: { top: 14 } },
  { label: 'China', icon: 'boat' },
];

/** Two routes that meet at a ready package. The routes stretch to the available height. */
export function WelcomeArtwork() {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.artwork}>
      <View style={styles.origins}>
        {ORIGINS.map(({ label, icon, style }) => (
          <ScaleIn key={label} style={[styles.origin, style]}>
            <Icon name={icon} color="accent" />
            <Text variant="label" color="onHeader" allowFontScaling={false}>
              {label}
            </Text>
          </ScaleIn>
        ))}
      </View>
      <View style={styles.routes}>
        <Svg width={RINGS_SIZE} height={RINGS_SIZE} style={styles.rings}>
          {RING_RADII.map((radius) => (
            <Circle
              key={radius}
              cx="50%"
              cy="50%"
              r={radius}
              fill="none"
              stroke={colors.white}
              strokeOpacity={0.07}
            />
          ))}
        </Svg>
        <Svg
          width="100%"
          height="100%"
          viewBox="0 0 340 120"
          preserveAspectRatio="none"
          style={StyleSheet.absoluteFill}
        >
          <Path
            d="M56 12q4 72 58 110M288 0q6 76-52 122"
            fill="none"
            stroke={colors.accent}
            strokeWidth={2}
            strokeDasharray="2 8"
            strokeLinecap="round"
          />
        </Svg>
      </View>
      <ScaleIn initialScale={0.85} delayMs={CARD_DELAY_MS}>
        <Card style={styles.card}>
          <IconTile icon="checkmark-circle" />
          <View>
            <Text variant="label" allowFontScaling={false}>
              Ready for pickup
            </Text>
            <Text variant="secondary" color="textMuted" allowFontScaling={false}>
              Half Way Tree, Kingston
            </Text>
          </View>
        </Card>
      </ScaleIn>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  artwork: { flexGrow: 1, justifyContent: 'center', pointerEvents: 'none' },
  origins: { zIndex: 1, flexDirection: 'row', justifyContent: 'space-between' },
  origin: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
    borderRadius: radii.round,
    backgroundColor: colors.brandRaised,
  },
  routes: { flexGrow: 1, minHeight: 32, maxHeight: 124 },
  rings: { position: 'absolute', alignSelf: 'center', bottom: -RINGS_SIZE / 2 - 36 },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: '6%',
    boxShadow: shadows.floating,
  },
}));
