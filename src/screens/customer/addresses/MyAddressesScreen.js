import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useSession } from '../../../context/SessionContext';
import { useWarehouseAddresses } from '../../../hooks/warehouseAddresses';
import { WarehouseAddressCard } from './WarehouseAddressCard';

export function MyAddressesScreen({ navigation }) {
  const { user } = useSession();
  const query = useWarehouseAddresses();

  function renderAddresses(addresses) {
    if (addresses.length === 0) {
      return (
        <EmptyState
          illustration="pin"
          title="Your addresses aren’t ready yet"
          message="We’re still setting up our warehouses. Wait for your address before you order."
          actionLabel="Check again"
          onAction={() => query.refetch()}
        />
      );
    }
    return (
      <>
        {addresses.map((address, index) => (
          <WarehouseAddressCard
            key={address.id}
            address={address}
            customer={user}
            initiallyExpanded={index === 0}
          />
        ))}
        <ListCard>
          <ListRow
            icon="ribbon-outline"
            tone="warning"
            title="Tax certificate"
            subtitle="Skip USA sales tax"
            onPress={() => navigation.navigate('Certificate')}
          />
        </ListCard>
      </>
    );
  }

  return (
    <Screen
      header={
        <Header
          title="My Addresses"
          subtitle={`At checkout, always include ${user.accountNumber}.`}
        />
      }
      onRefresh={query.refetch}
      updatedAt={query.dataUpdatedAt}
    >
      <QueryView query={query} skeleton={<CardListSkeleton count={3} detailed />}>
        {renderAddresses}
      </QueryView>
    </Screen>
  );
}
