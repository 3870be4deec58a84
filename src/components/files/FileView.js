import { ActivityIndicator } from 'react-native';
import { useDownloadedFile } from '../../hooks/files';
import { useTheme } from '../../styles/theme';
import { FileError } from './FileError';
import { FileFrame } from './FileFrame';
import { LocalFileView } from './LocalFileView';

/**
 * A zoomable picture or PDF from the API, with its loading and error states. `style` sets the
 * size: a height, or `flex: 1`.
 * @param {import('../../services/files').ServerFile & { style: object }} props
 */
export function FileView({ style, ...file }) {
  const { colors } = useTheme();
  const { data: localFile, error, refetch } = useDownloadedFile(file);

  if (localFile) {
    const { uri, mimeType } = localFile;
    return <LocalFileView uri={uri} mimeType={mimeType} title={file.title} style={style} />;
  }
  return (
    <FileFrame style={style}>
      {error ? (
        <FileError message={error.message} onRetry={refetch} />
      ) : (
        <ActivityIndicator size="large" aria-label="Loading" color={colors.primary} />
      )}
    </FileFrame>
  );
}
