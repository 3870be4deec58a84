import { useNavigation } from '@react-navigation/native';
import { NoticeCard } from '../../../components/account/NoticeCard';
import { IconTile } from '../../../components/base/IconTile';
import { PDF_MIME_TYPE } from '../../../components/files/fileTypes';
import { formatDateWithYear } from '../../../utils/formatDate';
import { SummaryCard } from '../SummaryCard';

/** @param {{ certificate: import('../../../services/schema').Certificate | null }} props */
export function PublishedCertificate({ certificate }) {
  const navigation = useNavigation();
  if (!certificate) {
    return (
      <NoticeCard
        icon="ribbon-outline"
        tone="warning"
        title="No certificate yet"
        message="Shops may charge your customers sales tax until you publish one."
      />
    );
  }

  const { fileUrl, isExpired, validUntil, uploadedAt } = certificate;
  const file = { title: 'Florida tax certificate', fileUrl, mimeType: PDF_MIME_TYPE };
  return (
    <SummaryCard
      leading={<IconTile icon="ribbon-outline" tone={isExpired ? 'danger' : 'success'} />}
      title={`${isExpired ? 'Expired after' : 'Valid until'} ${formatDateWithYear(validUntil)}`}
      subtitle={`Uploaded ${formatDateWithYear(uploadedAt)}`}
      onPress={() => navigation.navigate('FileViewer', file)}
    />
  );
}
