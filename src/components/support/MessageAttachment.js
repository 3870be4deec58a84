import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Touchable } from '../base/Touchable';
import { AuthenticatedImage } from '../files/AuthenticatedImage';
import { getFileDisplay, PDF_MIME_TYPE } from '../files/fileTypes';
import { PickedFileChip } from './PickedFileChip';
import { ReferenceChip } from './ReferenceChip';

/** A message's picture or PDF, if it has one. */
export function MessageAttachment({ message }) {
  const navigation = useNavigation();
  if (message.file) return <PickedFileChip file={message.file} />;
  if (!message.attachmentUrl) return null;

  const file = {
    title: message.attachmentName,
    fileUrl: message.attachmentUrl,
    mimeType: message.attachmentMimeType,
  };
  const openFile = () => navigation.navigate('FileViewer', file);

  if (file.mimeType === PDF_MIME_TYPE) {
    const { icon, tone } = getFileDisplay(file);
    return (
      <ReferenceChip
        icon={icon}
        tone={tone}
        title={file.title}
        subtitle="View PDF"
        onPress={openFile}
      />
    );
  }
  return (
    <Touchable aria-label={`View photo ${file.title}`} onPress={openFile}>
      <AuthenticatedImage {...file} style={styles.image} />
    </Touchable>
  );
}

const styles = StyleSheet.create({ image: { minWidth: 220, height: 180 } });
