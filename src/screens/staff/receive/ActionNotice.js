import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { spacing, useTheme } from '../../../styles/theme';

/**
 * A notice with the buttons that answer it. Each of `actions` holds the props of a Button.
 * @param {{ tone: import('../../../styles/theme').Tone, icon: string, title: string, message: string, actions: object[] }} props
 */
export function ActionNotice({ tone, icon, title, message, actions }) {
  const { tones } = useTheme();

  return (
    <Card style={[styles.card, { borderColor: tones[tone].solid }]}>
      <Row accessible aria-live="polite">
        <IconTile icon={icon} tone={tone} size={40} />
        <Stack grow gap="none">
          <Text variant="bodyBold" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="secondary" color="textMuted">
            {message}
          </Text>
        </Stack>
      </Row>
      <Row wrap gap="sm">
        {actions.map((action) => (
          <Button key={action.title} compact variant="soft" style={styles.action} {...action} />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.md },
  action: { flexGrow: 1 },
});
