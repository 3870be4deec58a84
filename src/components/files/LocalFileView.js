import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { usePlatform } from '../../context/PlatformContext';
import { FileError } from './FileError';
import { FileFrame } from './FileFrame';
import { PDF_MIME_TYPE } from './fileTypes';
import { ZoomableImage } from './ZoomableImage';

const UNREADABLE_MESSAGE = 'We can’t show this file. It may be damaged or need a password.';

/**
 * A zoomable picture or PDF on the device. `style` sets the size.
 * @param {{ uri: string, mimeType: string, title: string, style: object }} props
 */
export function LocalFileView({ style, ...file }) {
  return (
    <FileFrame style={style}>
      <FileContent key={file.uri} {...file} />
    </FileFrame>
  );
}

function FileContent({ uri, mimeType, title }) {
  const { PdfView } = usePlatform();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const handleError = () => setIsUnreadable(true);

  if (isUnreadable) return <FileError message={UNREADABLE_MESSAGE} />;
  if (mimeType === PDF_MIME_TYPE) {
    return <PdfView uri={uri} style={styles.pdf} onError={handleError} />;
  }
  return <ZoomableImage uri={uri} title={title} onError={handleError} />;
}

const styles = StyleSheet.create({ pdf: { flex: 1, backgroundColor: 'transparent' } });
