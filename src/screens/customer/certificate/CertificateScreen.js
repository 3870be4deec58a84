import { StyleSheet } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Skeleton } from '../../../components/feedback/Skeleton';
import { SkeletonBlock } from '../../../components/feedback/SkeletonBlock';
import { FileActions } from '../../../components/files/FileActions';
import { PDF_MIME_TYPE } from '../../../components/files/fileTypes';
import { FileView } from '../../../components/files/FileView';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { useCertificate } from '../../../hooks/certificate';
import { formatDateWithYear } from '../../../utils/formatDate';
import { CertificateSteps } from './CertificateSteps';

const PREVIEW_HEIGHT = 300;

const skeleton = (
  <Skeleton>
    <SkeletonBlock height={68} />
    <SkeletonBlock height={PREVIEW_HEIGHT} />
    <SkeletonBlock height={180} />
  </Skeleton>
);

export function CertificateScreen({ navigation }) {
  const query = useCertificate();
  const file = query.data && {
    title: 'Florida tax certificate',
    fileUrl: query.data.fileUrl,
    mimeType: PDF_MIME_TYPE,
  };
  const fullScreenButton = file && (
    <HeaderButton
      icon="expand-outline"
      label="View full screen"
      onPress={() => navigation.navigate('FileViewer', file)}
    />
  );

  return (
    <Screen
      header={<Header back title="Tax certificate" actions={fullScreenButton} />}
      footer={file && <FileActions file={file} />}
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={skeleton}>
        {(certificate) =>
          certificate ? (
            <>
              <ValidityBanner
                certificate={certificate}
                onContactSupport={() => navigation.popTo('Tabs', { screen: 'Support' })}
              />
              <FileView {...file} style={styles.preview} />
              <CertificateSteps />
            </>
          ) : (
            <EmptyState
              illustration="document"
              title="No certificate yet"
              message="Our Florida tax exemption certificate will appear here. Until then, stores may charge sales tax."
              actionLabel="Check again"
              onAction={() => query.refetch()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function ValidityBanner({ certificate: { isExpired, validUntil }, onContactSupport }) {
  const lastDay = formatDateWithYear(validUntil);
  return isExpired ? (
    <Banner
      tone="warning"
      title="This certificate has expired"
      message={`It was valid until ${lastDay}, so stores may refuse it. Ask Support for the new one.`}
      onPress={onContactSupport}
    />
  ) : (
    <Banner
      tone="success"
      icon="ribbon"
      title={`Valid until ${lastDay}`}
      message="Use it to skip USA sales tax."
    />
  );
}

const styles = StyleSheet.create({ preview: { height: PREVIEW_HEIGHT } });
