import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { LocalFileView } from '../../../components/files/LocalFileView';
import { useFileChooser } from '../../../components/files/useFileChooser';
import { Field } from '../../../components/form/Field';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { createStyles } from '../../../styles/createStyles';

/** @param {{ photo: import('../../../platform/types').PickedFile | null, disabled: boolean, onChange: (photo: object | null) => void }} props */
export function DeliveryPhotoField({ photo, disabled, onChange }) {
  const styles = useStyles();
  const { takePhoto, chooserSheet } = useFileChooser({
    title: 'Delivery photo',
    photoOnly: true,
    onChoose: onChange,
  });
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
              onPress={() => onChange(null)}
            />
          </Row>
        </Stack>
      ) : (
        <Card disabled={disabled} style={styles.prompt} onPress={takePhoto}>
          <IconTile icon="camera-outline" size={56} />
          <Stack gap="none">
            <Text variant="label" align="center">
              Take photo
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
