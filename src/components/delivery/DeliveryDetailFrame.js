import { QueryView } from '../feedback/QueryView';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { formatSlot } from './deliveryFormat';
import { DeliveryTracker } from './DeliveryTracker';

/**
 * The Screen of one delivery, with its slot and progress in the header.
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult} props.query From `useDelivery`.
 * @param {(delivery: object) => React.ReactNode} props.renderFooter
 * @param {(delivery: object) => React.ReactNode} props.children
 */
export function DeliveryDetailFrame({ query, renderFooter, children }) {
  const delivery = query.data;
  return (
    <Screen
      header={
        <Header back title="Delivery" subtitle={delivery && formatSlot(delivery)}>
          {delivery && <DeliveryTracker status={delivery.status} />}
        </Header>
      }
      footer={delivery && renderFooter(delivery)}
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>{children}</QueryView>
    </Screen>
  );
}
