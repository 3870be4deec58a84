import { StyleSheet } from 'react-native';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { Illustration } from '../feedback/Illustration';
import { Stack } from './Stack';
import { spacing } from '../../styles/theme';
import { useBreakpoints } from '../../styles/useBreakpoints';

/**
 * A picture, a title and a sentence above a form. The picture is `icon`, or else a package.
 * @param {{ icon?: string, title: string, children: React.ReactNode }} props
 */
export function ScreenIntro({ icon, title, children }) {
  // In a short window the picture would push the fields out of view.
  const { isShort } = useBreakpoints();
  const picture = icon ? <IconTile icon={icon} size={72} /> : <Illustration name="box" />;
  return (
    <Stack gap="xs" align="center" style={styles.intro}>
      {!isShort && picture}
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
