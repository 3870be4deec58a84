import { StyleSheet, View } from 'react-native';
import { spacing } from '../../styles/theme';
import { useBreakpoints } from '../../styles/useBreakpoints';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Illustration } from './Illustration';

/**
 * A picture, a sentence and the next action, centred in the free space.
 * @param {object} props
 * @param {'box'|'search'|'offline'|'error'|'done'|'chat'|'bell'|'van'|'pin'|'document'|'camera'} [props.illustration]
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {string} [props.actionLabel]
 * @param {() => void} [props.onAction]
 * @param {React.ReactNode} [props.children] Secondary actions.
 */
export function EmptyState({
  illustration = 'box',
  title,
  message,
  actionLabel,
  onAction,
  children,
}) {
  const { isShort } = useBreakpoints();
  return (
    <View style={[styles.container, isShort && styles.shortContainer]}>
      <Illustration name={illustration} />
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.title}>
        {title}
      </Text>
      {Boolean(message) && (
        <Text color="textMuted" align="center">
          {message}
        </Text>
      )}
      {Boolean(actionLabel) && (
        <Button
          title={actionLabel}
          style={[styles.action, isShort && styles.shortAction]}
          onPress={onAction}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xl,
  },
  shortContainer: { gap: spacing.xs, paddingTop: 0 },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.lg, maxWidth: '100%' },
  shortAction: { marginTop: spacing.sm },
});
