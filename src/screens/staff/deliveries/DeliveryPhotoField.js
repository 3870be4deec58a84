import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { LocalFileView } from '../../../components/files/LocalFileView';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { createStyles } from '../../../styles/createStyles';

/**
 * @param {object} props
 * @param {import('../../../platform/types').PickedFile | null} props.photo
 * @param {ReturnType<typeof import('../../../components/files/useFileChooser').useFileChooser>} props.chooser
 * @param {boolean} props.disabled
 * @param {() => void} props.onRemove
 */
export function DeliveryPhotoField({ photo, chooser, disabled, onRemove }) {
  const styles = useStyles();
  const { takePhoto, isPicking, chooserSheet } = chooser;
  return (
    <Field label="Photo (optional)" hint="The customer sees this photo.">
      {photo ? (
        <Stack gap="sm">
          <LocalFileView
            uri={photo.uri}
            mimeType={photo.mimeType}
            title="Delivery photo"
            style={styles.preview}
          />
          <Row wrap gap="sm">
            <Button
              compact
              variant="soft"
              icon="camera-outline"
              title="Retake"
              loading={isPicking}
              disabled={disabled}
              style={styles.action}
              onPress={takePhoto}
            />
            <Button
              compact
              variant="neutral"
              icon="trash-outline"
              title="Remove"
              disabled={disabled}
              style={styles.action}
              onPress={onRemove}
            />
          </Row>
        </Stack>
      ) : (
        <Card disabled={disabled || isPicking} style={styles.prompt} onPress={takePhoto}>
          <IconTile icon="camera-outline" size={56} />
          <Stack gap="none">
            <Text variant="label" align="center">
              {isPicking ? 'Preparing photo…' : 'Take photo'}
            </Text>
            <Text variant="secondary" color="textMuted" align="center">
              Show the packages where you left them.
            </Text>
          </Stack>
        </Card>
      )}
      {chooserSheet}
    </Field>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  prompt: {
    alignItems: 'center',
    paddingVertical: spacing.xl,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  preview: { height: 180 },
  action: { flexGrow: 1 },
}));
