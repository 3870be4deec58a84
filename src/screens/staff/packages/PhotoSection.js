import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { Text } from '../../../components/base/Text';
import { useFileChooser } from '../../../components/files/useFileChooser';
import { Section } from '../../../components/layout/Section';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useUploadPackagePhoto } from '../../../hooks/warehouse';
import { getErrorMessage } from '../../../services/apiError';
import { showSuccessToast } from '../../../utils/toast';
import { PackagePhoto } from './PackagePhoto';

/**
 * Shows, adds and replaces the warehouse photo. A photo that fails to upload is kept for a retry.
 * @param {{ parcel: import('../../../services/schema').Package, isEditable: boolean }} props
 */
export function PhotoSection({ parcel: { id: packageId, photoUrl }, isEditable }) {
  const isOnline = useIsOnline();
  const upload = useUploadPackagePhoto();
  const uploadPhoto = (file) =>
    upload.mutate({ packageId, file }, { onSuccess: () => showSuccessToast('Photo saved') });
  const { takePhoto, chooserSheet } = useFileChooser({
    title: 'Photo of the box',
    photoOnly: true,
    onChoose: uploadPhoto,
  });
  if (!photoUrl && !isEditable) return null;

  return (
    <Section title="Warehouse photo">
      <Card>
        {photoUrl ? (
          <PackagePhoto photoUrl={photoUrl} style={styles.photo} />
        ) : (
          <Text variant="secondary" color="textMuted">
            A photo of the label helps to confirm the owner.
          </Text>
        )}
        {upload.isError && (
          <Banner
            tone="danger"
            title="Photo not sent. Try again"
            message={getErrorMessage(upload.error)}
            onPress={() => uploadPhoto(upload.variables.file)}
          />
        )}
        {isEditable && (
          <Button
            compact
            variant="soft"
            icon="camera-outline"
            title={photoUrl ? 'Replace photo' : 'Take photo'}
            loading={upload.isPending}
            disabledReason={!isOnline && 'Connect to send a photo.'}
            onPress={takePhoto}
          />
        )}
      </Card>
      {chooserSheet}
    </Section>
  );
}

const styles = StyleSheet.create({ photo: { height: 180 } });
