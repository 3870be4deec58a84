import { Button } from '../../../components/base/Button';
import { DeliveryAddressCard } from '../../../components/delivery/DeliveryAddressCard';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useAddresses } from '../../../hooks/addresses';
import { useIsOnline } from '../../../hooks/useIsOnline';

export function SavedAddressesScreen({ navigation }) {
  const query = useAddresses();
  const isOnline = useIsOnline();
  return (
    <Screen
      header={<Header back title="Saved addresses" subtitle="Where we deliver in Jamaica" />}
      footer={
        query.data && (
          <Button
            title="Add address"
            icon="add"
            disabledReason={!isOnline && 'Connect to add an address.'}
            onPress={() => navigation.navigate('AddressForm')}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeleton={<CardListSkeleton count={3} />}>
        {(addresses) =>
          addresses.length > 0 ? (
            addresses.map((address) => (
              <DeliveryAddressCard
                key={address.id}
                address={address}
                onPress={() => navigation.navigate('AddressForm', { address })}
              />
            ))
          ) : (
            <EmptyState
              illustration="pin"
              title="No saved addresses yet"
              message="Add your home or office, with directions for the driver, and book a delivery in a few taps."
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
