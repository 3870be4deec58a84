import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useDeliveryFees } from '../../../hooks/deliverySettings';
import { DeliveryFeesForm } from './DeliveryFeesForm';

export function DeliveryFeesScreen() {
  const query = useDeliveryFees();
  if (query.data) return <DeliveryFeesForm savedFees={query.data} />;
  return (
    <Screen header={<Header back title="Delivery fees" />}>
      <QueryView query={query} skeleton={<FormSkeleton count={7} />} />
    </Screen>
  );
}
