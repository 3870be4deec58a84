import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Row } from './Row';
import { Stack } from './Stack';

/**
 * A titled group, with an optional link on the right.
 * @param {{ title: string, actionLabel?: string, onAction?: () => void }} props
 */
export function Section({ title, actionLabel, onAction, children }) {
  return (
    <Stack style={styles.section}>
      <Row justify="space-between">
        <Text role="heading" aria-level={2} variant="label">
          {title}
        </Text>
        {Boolean(actionLabel) && (
          <Button variant="link" title={actionLabel} style={styles.action} onPress={onAction} />
        )}
      </Row>
      {children}
    </Stack>
  );
}

const styles = StyleSheet.create({
  section: { marginTop: spacing.xs },
  // The 44 pt target extends into the gaps, so that a link does not make the title row taller.
  action: { marginVertical: -spacing.md, maxWidth: '55%' },
});
