import { useForm } from 'react-hook-form';
import { Card } from '../../../components/base/Card';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { UploadProgress } from '../../../components/files/UploadProgress';
import { DateField } from '../../../components/form/DateField';
import { Section } from '../../../components/layout/Section';
import { useCertificate, useUploadCertificate } from '../../../hooks/certificate';
import { formatDateWithYear } from '../../../utils/formatDate';
import { showSuccessToast } from '../../../utils/toast';
import { EditorScreen } from '../EditorScreen';
import { CertificateFileField } from './CertificateFileField';
import { PublishedCertificate } from './PublishedCertificate';

export function CertificateUploadScreen() {
  const query = useCertificate();
  const form = useForm({ defaultValues: { validUntil: '', file: null } });
  const upload = useUploadCertificate();

  return (
    <EditorScreen
      title="Tax certificate"
      subtitle="Florida sales tax exemption"
      form={form}
      mutation={upload}
      footer={upload.isPending && <UploadProgress upload={upload} />}
      saveLabel={query.data ? 'Replace certificate' : 'Publish certificate'}
      onSaved={({ validUntil }) =>
        showSuccessToast('Certificate published', `Valid until ${formatDateWithYear(validUntil)}`)
      }
    >
      <Section title="What customers see">
        <QueryView compactError query={query} skeleton={<CardListSkeleton count={1} />}>
          {(certificate) => <PublishedCertificate certificate={certificate} />}
        </QueryView>
      </Section>
      <Section title="New certificate">
        <Card>
          <DateField
            control={form.control}
            name="validUntil"
            label="Valid until"
            hint="Customers see a warning after this day."
            rules={{ required: 'Choose the last day that the certificate is valid.' }}
          />
          <CertificateFileField form={form} disabled={upload.isPending} />
        </Card>
      </Section>
    </EditorScreen>
  );
}
