import { Button } from '../../../components/base/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { useAddresses } from '../../../hooks/addresses';
import { useDeliveryOptions } from '../../../hooks/deliveries';
import { useBookablePackages } from '../../../hooks/readyPackages';
import { BookingForm } from './BookingForm';
import { BookingSkeleton } from './BookingSkeleton';

/** Params: `packageIds` preselects those packages instead of all; `addressId` is the chosen address. */
export function ScheduleDeliveryScreen({ navigation }) {
  const packagesQuery = useBookablePackages();
  const addressesQuery = useAddresses();
  const optionsQuery = useDeliveryOptions();
  const queries = [packagesQuery, addressesQuery, optionsQuery];
  const pendingQuery = queries.find((query) => query.data === undefined);
  const refetchAll = () => Promise.all(queries.map((query) => query.refetch()));
  const header = (
    <Header
      back
      title="Schedule delivery"
      actions={
        <HeaderButton
          icon="list-outline"
          label="My deliveries"
          onPress={() => navigation.navigate('MyDeliveries', undefined, { pop: true })}
        />
      }
    />
  );

  if (pendingQuery) {
    return (
      <Screen header={header}>
        <QueryView
          query={{ ...pendingQuery, refetch: refetchAll }}
          skeleton={<BookingSkeleton />}
        />
      </Screen>
    );
  }
  if (packagesQuery.data.length === 0) {
    return (
      <Screen header={header} onRefresh={refetchAll}>
        <EmptyState
          illustration="van"
          title="No packages to schedule"
          message="You can book a delivery once a package is ready for pickup. We’ll tell you when it is."
          actionLabel="Track my packages"
          onAction={() => navigation.popTo('Tabs', { screen: 'Packages' })}
        >
          <Button
            variant="link"
            title="See my deliveries"
            onPress={() => navigation.replace('MyDeliveries')}
          />
        </EmptyState>
      </Screen>
    );
  }
  return (
    <BookingForm
      header={header}
      packages={packagesQuery.data}
      addresses={addressesQuery.data}
      options={optionsQuery.data}
      onRefresh={refetchAll}
    />
  );
}
