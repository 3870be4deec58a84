import { StyleSheet } from 'react-native';
import { IconTile } from '../../components/base/IconTile';
import { Text } from '../../components/base/Text';
import { Illustration } from '../../components/feedback/Illustration';
import { Stack } from '../../components/layout/Stack';
import { spacing } from '../../styles/theme';

/** @param {{ icon?: string, title: string, children: React.ReactNode }} props With no icon, a package. */
export function AuthIntro({ icon, title, children }) {
  return (
    <Stack gap="xs" align="center" style={styles.intro}>
      {icon ? <IconTile icon={icon} size={72} /> : <Illustration name="box" />}
      <Text role="heading" aria-level={2} variant="title" align="center" style={styles.title}>
        {title}
      </Text>
      <Text color="textMuted" align="center">
        {children}
      </Text>
    </Stack>
  );
}

const styles = StyleSheet.create({
  intro: { padding: spacing.md },
  title: { marginTop: spacing.sm },
});
