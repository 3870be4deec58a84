import { View } from 'react-native';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { RecipientField } from '../../../components/delivery/RecipientField';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { UploadProgress } from '../../../components/files/UploadProgress';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useDelivery } from '../../../hooks/deliveries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { DeliveryPhotoField } from './DeliveryPhotoField';
import { DeliverySummary } from './DeliverySummary';
import { useDeliveryCompletion } from './useDeliveryCompletion';

/** Params: `deliveryRequestId`. For a request that is already delivered, it only saves a photo. */
export function CompleteDeliveryScreen({ route }) {
  const query = useDelivery(route.params.deliveryRequestId);
  const header = <Header back title="Proof of delivery" />;
  if (query.data) return <CompletionForm header={header} delivery={query.data} />;
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function CompletionForm({ header, delivery }) {
  const completion = useDeliveryCompletion(delivery);
  const { form, photo, chooser, upload } = completion;
  const isDelivered = delivery.status === 'delivered';
  const hasUploadFailed = upload.isError && upload.error.code !== 'cancelled';
  return (
    <Screen
      header={header}
      footer={<CompletionFooter isDelivered={isDelivered} completion={completion} />}
    >
      {hasUploadFailed && (
        <View accessible role="alert">
          <Banner
            tone="warning"
            title="The delivery is saved, but the photo isn’t"
            message={getErrorMessage(upload.error)}
          />
        </View>
      )}
      <Card>
        <DeliverySummary delivery={delivery} />
      </Card>
      {!isDelivered && (
        <RecipientField form={form} label="Received by" customerName={delivery.customer.fullName} />
      )}
      <DeliveryPhotoField
        photo={photo}
        chooser={chooser}
        disabled={completion.isSaving || upload.isPending}
        onRemove={completion.removePhoto}
      />
    </Screen>
  );
}

function CompletionFooter({ isDelivered, completion }) {
  const { photo, chooser, upload, isSaving, submitForm, uploadPhoto, closeScreen } = completion;
  const offlineReason = !useIsOnline() && 'Connect to save this delivery.';

  if (upload.isPending) return <UploadProgress upload={upload} />;
  if (!isDelivered) {
    return (
      <Button
        title="Complete delivery"
        loading={isSaving || chooser.isPicking}
        disabledReason={offlineReason}
        onPress={submitForm}
      />
    );
  }
  return (
    <>
      <Button
        title="Upload photo"
        icon="cloud-upload-outline"
        loading={chooser.isPicking}
        disabledReason={photo ? offlineReason : 'Take a photo first.'}
        onPress={uploadPhoto}
      />
      {upload.isError && <Button variant="link" title="Finish without it" onPress={closeScreen} />}
    </>
  );
}
