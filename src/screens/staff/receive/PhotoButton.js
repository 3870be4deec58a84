import { Image } from 'expo-image';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { IconButton } from '../../../components/base/IconButton';
import { useFileChooser } from '../../../components/files/useFileChooser';
import { Row } from '../../../components/layout/Row';
import { radii, sizes } from '../../../styles/theme';

/** Takes, retakes and removes the form's photo. */
export function PhotoButton({ control }) {
  const { field } = useController({ control, name: 'photo' });
  const { takePhoto, chooserSheet } = useFileChooser({
    title: 'Photo of the box',
    photoOnly: true,
    onChoose: field.onChange,
  });
  const photo = field.value;

  return (
    <Row gap="sm" style={styles.fill}>
      {photo && (
        <Image
          accessible
          accessibilityLabel="Photo of the box"
          source={{ uri: photo.uri }}
          cachePolicy="none"
          style={styles.thumbnail}
        />
      )}
      <Button
        compact
        variant="soft"
        icon="camera-outline"
        title={photo ? 'Retake' : 'Take photo'}
        style={styles.fill}
        onPress={takePhoto}
      />
      {photo && (
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          tone="neutral"
          onPress={() => field.onChange(null)}
        />
      )}
      {chooserSheet}
    </Row>
  );
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1 },
  thumbnail: { width: sizes.target, height: sizes.target, borderRadius: radii.tile },
});
