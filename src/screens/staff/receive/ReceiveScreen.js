import { Button } from '../../../components/base/Button';
import { Pill } from '../../../components/base/Pill';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Scanner } from '../../../components/scanner/Scanner';
import { MeasurementFields } from '../../../components/warehouse/MeasurementFields';
import { useToday } from '../../../hooks/today';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { formatNumber } from '../../../utils/format';
import { LabelFields } from './LabelFields';
import { PhotoButton } from './PhotoButton';
import { RecentReceipts } from './RecentReceipts';
import { RouteButton } from './RouteButton';
import { StrayScanNotice } from './StrayScanNotice';
import { useReceivingFlow } from './useReceivingFlow';

export function ReceiveScreen() {
  const flow = useReceivingFlow();
  const isOnline = useIsOnline();
  const { data: today } = useToday();
  const { form } = flow;

  const header = (
    <Header
      title="Receive"
      actions={
        today && <Pill tone="onHeader" label={`${formatNumber(today.receivedTodayCount)} today`} />
      }
    >
      <Scanner isPaused={flow.boxPhoto.isPending} onScan={flow.handleScan} />
    </Header>
  );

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
        loading={flow.isPending || flow.boxPhoto.isPending}
        disabledReason={!isOnline && 'Connect to receive packages.'}
        onPress={flow.receiveBox}
      />
    </>
  );

  return (
    <Screen header={header} footer={footer}>
      <LabelFields form={form} trackingLookup={flow.lookup} onDiscard={flow.discardBox} />
      <MeasurementFields form={form} onSubmit={flow.receiveBox} />
      <Row wrap gap="sm">
        <RouteButton control={form.control} />
        <PhotoButton {...flow.boxPhoto} />
      </Row>
      <RecentReceipts receipts={flow.receipts} onRetryPhoto={flow.uploadPhoto} />
    </Screen>
  );
}
