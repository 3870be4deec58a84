import { Image } from 'expo-image';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { IconButton } from '../../../components/base/IconButton';
import { Row } from '../../../components/layout/Row';
import { radii, sizes } from '../../../styles/theme';

/** @param {ReturnType<typeof import('./useBoxPhoto').useBoxPhoto>} props */
export function PhotoButton({ photo, isPending, takePhoto, removePhoto, chooserSheet }) {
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
        loading={isPending}
        onPress={takePhoto}
      />
      {photo && (
        <IconButton
          icon="trash-outline"
          label="Remove photo"
          tone="neutral"
          onPress={removePhoto}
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
