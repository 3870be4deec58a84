import { Button } from '../../../components/base/Button';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { MeasurementFields } from '../../../components/warehouse/MeasurementFields';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { LabelFields } from './LabelFields';
import { PhotoButton } from './PhotoButton';
import { ReceiveHeader } from './ReceiveHeader';
import { RecentReceipts } from './RecentReceipts';
import { RouteButton } from './RouteButton';
import { StrayScanNotice } from './StrayScanNotice';
import { useReceivingFlow } from './useReceivingFlow';

export function ReceiveScreen() {
  const flow = useReceivingFlow();
  const isOnline = useIsOnline();
  const { form } = flow;

  const footer = (
    <>
      {flow.strayBarcode && (
        <StrayScanNotice
          barcode={flow.strayBarcode}
          onAccept={flow.acceptStrayBarcode}
          onIgnore={flow.ignoreStrayBarcode}
        />
      )}
      <Button
        title="Receive and scan next"
        loading={flow.isPending}
        disabledReason={!isOnline && 'Connect to receive packages.'}
        onPress={flow.receiveBox}
      />
    </>
  );

  return (
    <Screen header={<ReceiveHeader onScan={flow.handleScan} />} footer={footer}>
      <LabelFields form={form} trackingLookup={flow.lookup} onDiscard={flow.discardBox} />
      <MeasurementFields form={form} onSubmit={flow.receiveBox} />
      <Row wrap gap="sm">
        <RouteButton control={form.control} />
        <PhotoButton control={form.control} />
      </Row>
      <RecentReceipts receipts={flow.receipts} onRetryPhoto={flow.uploadPhoto} />
    </Screen>
  );
}
