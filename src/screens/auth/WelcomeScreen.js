import { LinearGradient } from 'expo-linear-gradient';
import { ScrollView, useWindowDimensions } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { Logo } from '../../components/brand/Logo';
import { WelcomeArtwork } from '../../components/brand/WelcomeArtwork';
import { Row } from '../../components/layout/Row';
import { Stack } from '../../components/layout/Stack';
import { createStyles } from '../../styles/createStyles';
import { useTheme } from '../../styles/theme';

const COMPACT_HEIGHT = 700;

export function WelcomeScreen({ navigation }) {
  const styles = useStyles();
  const { gradients } = useTheme();
  const isCompact = useWindowDimensions().height < COMPACT_HEIGHT;
  const headlineVariant = isCompact ? 'title' : 'display';

  return (
    <LinearGradient colors={gradients.welcome} locations={[0, 0.3, 1]} style={styles.screen}>
      <SafeAreaView style={styles.safeArea}>
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        >
          <Logo />
          <WelcomeArtwork />
          <Stack gap="sm">
            <Text
              role="heading"
              variant={headlineVariant}
              color="onHeader"
              maxFontSizeMultiplier={1.4}
            >
              Shop the world.{'\n'}
              <Text variant={headlineVariant} color="accent" maxFontSizeMultiplier={1.4}>
                Collect in Jamaica.
              </Text>
            </Text>
            <Text variant={isCompact ? 'body' : 'lead'} color="onHeaderMuted">
              Get a free USA and China address, and follow every package to your door.
            </Text>
          </Stack>
          <Stack gap="sm">
            <Button
              variant="accent"
              title="Get my free address"
              onPress={() => navigation.navigate('Register')}
            />
            <Button
              variant="onHeader"
              title="Sign in"
              onPress={() => navigation.navigate('SignIn')}
            />
            <Row wrap gap="none" justify="space-evenly">
              <Button
                variant="linkOnHeader"
                icon="calculator-outline"
                title="Calculator"
                onPress={() => navigation.navigate('Calculator')}
              />
              <Button
                variant="linkOnHeader"
                icon="list-outline"
                title="Rate sheet"
                onPress={() => navigation.navigate('RateSheet')}
              />
            </Row>
          </Stack>
        </ScrollView>
      </SafeAreaView>
    </LinearGradient>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.brandDeep },
  safeArea: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.xxl, padding: spacing.xl, paddingBottom: spacing.sm },
  compactContent: { gap: spacing.lg, paddingTop: spacing.lg },
}));
