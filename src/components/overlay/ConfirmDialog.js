import { ScrollView, StyleSheet, View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { Button } from '../base/Button';
import { Card } from '../base/Card';
import { IconTile } from '../base/IconTile';
import { Text } from '../base/Text';
import { DialogLayer } from './DialogLayer';

/**
 * @typedef {object} ConfirmOptions
 * @property {string} title
 * @property {string} [message]
 * @property {string} [confirmLabel]
 * @property {string} [cancelLabel]
 * @property {boolean} [destructive]
 * @property {string} [icon]
 */

/** @param {ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }} props */
export function ConfirmDialog({
  title,
  message,
  confirmLabel = 'Confirm',
  cancelLabel = 'Cancel',
  destructive = false,
  icon = destructive ? 'alert-circle-outline' : 'help-circle-outline',
  onAnswer,
}) {
  const styles = useStyles();
  return (
    <DialogLayer label={title} onRequestClose={() => onAnswer(false)}>
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[StyleSheet.absoluteFill, styles.scrim]}
        contentContainerStyle={styles.content}
      >
        <Card style={styles.dialog}>
          <View style={styles.summary}>
            <IconTile icon={icon} tone={destructive ? 'danger' : 'success'} size={56} />
            <Text role="heading" variant="heading" align="center">
              {title}
            </Text>
            {Boolean(message) && (
              <Text color="textMuted" align="center">
                {message}
              </Text>
            )}
          </View>
          <Button
            title={confirmLabel}
            variant={destructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button title={cancelLabel} variant="neutral" onPress={() => onAnswer(false)} />
        </Card>
      </ScrollView>
    </DialogLayer>
  );
}

const useStyles = createStyles(({ colors, spacing, radii, shadows }) => ({
  scrim: { backgroundColor: colors.scrim },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xl,
    paddingVertical: 64,
  },
  dialog: {
    width: '100%',
    maxWidth: 360,
    gap: spacing.sm,
    padding: 20,
    borderRadius: radii.header,
    boxShadow: shadows.floating,
  },
  summary: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
  },
}));
