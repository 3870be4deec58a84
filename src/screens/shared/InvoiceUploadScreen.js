import { Banner } from '../../components/base/Banner';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryView } from '../../components/feedback/QueryView';
import { UploadProgress } from '../../components/files/UploadProgress';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { usePackage } from '../../hooks/packages';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ContentsFields } from './ContentsFields';
import { InvoiceOverview } from './InvoiceOverview';
import { InvoiceFileField } from './InvoiceFileField';
import { useInvoiceForm } from './useInvoiceForm';

function describeClosedUploads({ userId, closedAt }) {
  if (closedAt) return 'This package is closed, so its files can’t be changed.';
  if (!userId) return 'Assign this package to a customer first.';
  return 'This package has cleared customs, so it needs nothing more.';
}

export function InvoiceUploadScreen({ navigation, route }) {
  const { packageId } = route.params;
  const query = usePackage(packageId);
  const { form, upload, submitForm } = useInvoiceForm(packageId);

  return (
    <Screen
      header={<Header back title="Upload invoice" />}
      footer={
        query.data?.acceptsUploads && (
          <UploadFooter
            upload={upload}
            errorMessage={form.formState.errors.root?.message}
            onSubmit={submitForm}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query}>
        {(parcel) =>
          parcel.acceptsUploads ? (
            <>
              <InvoiceOverview parcel={parcel} />
              <InvoiceFileField
                form={form}
                title={parcel.invoice ? 'Replace it' : 'Add the store’s invoice or receipt'}
                disabled={upload.isPending}
              />
              <ContentsFields form={form} parcel={parcel} readOnly={upload.isPending} />
            </>
          ) : (
            <EmptyState
              illustration="document"
              title="Uploads are closed"
              message={describeClosedUploads(parcel)}
              actionLabel="Go back"
              onAction={() => navigation.goBack()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function UploadFooter({ upload, errorMessage, onSubmit }) {
  const isOnline = useIsOnline();
  if (upload.isPending) return <UploadProgress upload={upload} />;
  return (
    <>
      {Boolean(errorMessage) && <Banner tone="danger" message={errorMessage} />}
      <Button
        icon="cloud-upload-outline"
        title="Submit invoice"
        disabledReason={!isOnline && 'Connect to send an invoice.'}
        onPress={onSubmit}
      />
    </>
  );
}
