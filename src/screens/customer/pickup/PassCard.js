import { LinearGradient } from 'expo-linear-gradient';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { Text } from '../../../components/base/Text';
import { Logo } from '../../../components/brand/Logo';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { createStyles } from '../../../styles/createStyles';
import { useTheme } from '../../../styles/theme';
import { joinDetails } from '../../../utils/format';

const CODE_SIZE = 160;
const NOTCH_SIZE = 24;
const PERFORATION_COUNT = 24;

/** The account number as a QR code, dark on white in both themes so that it always scans. */
export function PassCard({ user }) {
  const styles = useStyles();
  const { colors, gradients } = useTheme();
  return (
    <LinearGradient colors={gradients.header} style={styles.pass}>
      <Stack gap="lg" align="center" style={styles.section}>
        <Logo />
        <View
          accessible
          role="img"
          aria-label={`QR code for ${user.accountNumber}`}
          style={styles.code}
        >
          <QRCode
            value={user.accountNumber}
            size={CODE_SIZE}
            color={colors.black}
            backgroundColor={colors.white}
          />
        </View>
      </Stack>
      <Row aria-hidden gap="none" justify="space-between" style={styles.tearLine}>
        <View style={styles.notch} />
        {Array.from({ length: PERFORATION_COUNT }, (_, index) => (
          <View key={index} style={styles.perforation} />
        ))}
        <View style={styles.notch} />
      </Row>
      <Stack gap="none" style={styles.section}>
        <Text variant="display" color="accent" align="center" maxFontSizeMultiplier={1.3}>
          {user.accountNumber}
        </Text>
        <Text variant="label" color="onHeader" align="center">
          {joinDetails(user.fullName, user.companyName)}
        </Text>
        <Text variant="secondary" color="onHeaderMuted" align="center">
          Show this at the counter with a photo ID.
        </Text>
      </Stack>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  pass: {
    gap: spacing.sm,
    paddingVertical: 20,
    borderRadius: radii.header,
    backgroundColor: colors.brandDeep,
    overflow: 'hidden',
  },
  section: { paddingHorizontal: spacing.lg },
  code: { padding: spacing.xl, borderRadius: radii.card, backgroundColor: colors.white },
  tearLine: { marginHorizontal: -NOTCH_SIZE / 2 },
  notch: {
    width: NOTCH_SIZE,
    height: NOTCH_SIZE,
    borderRadius: radii.round,
    backgroundColor: colors.background,
  },
  perforation: {
    width: 6,
    height: 2,
    borderRadius: radii.round,
    backgroundColor: colors.headerControl,
  },
}));
