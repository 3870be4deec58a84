import { useNavigation } from '@react-navigation/native';
import { formatFileSize, joinDetails } from '../../utils/format';
import { formatRecency } from '../../utils/formatDate';
import { ListRow } from '../base/ListRow';
import { getFileDisplay } from './fileTypes';

/**
 * An invoice or a commercial document, which opens in the viewer.
 * @param {{ document: import('../../services/schema').PackageDocument, action?: React.ReactNode }} props
 */
export function DocumentRow({ document, action }) {
  const navigation = useNavigation();
  const { kind, name, fileUrl, mimeType, sizeBytes, uploadedAt } = document;
  const { label, icon, tone } = getFileDisplay(document);
  const title = kind === 'invoice' ? 'Invoice' : name;
  return (
    <ListRow
      aria-label={`View ${name}`}
      title={name}
      subtitle={joinDetails(label, formatFileSize(sizeBytes), formatRecency(uploadedAt))}
      icon={icon}
      tone={tone}
      trailing={action ? null : undefined}
      action={action}
      onPress={() => navigation.navigate('FileViewer', { title, fileUrl, mimeType })}
    />
  );
}
