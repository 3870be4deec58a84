import { useState } from 'react';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useCustomer } from '../../../hooks/customers';
import { useCollectablePackages } from '../../../hooks/readyPackages';
import { PickupForm } from './PickupForm';
import { PickupResult } from './PickupResult';

/** Params: `customerId`. */
export function CustomerPickupScreen({ route }) {
  const { customerId } = route.params;
  const customerQuery = useCustomer(customerId);
  const packagesQuery = useCollectablePackages(customerId);
  const [result, setResult] = useState(null);
  const queries = [customerQuery, packagesQuery];
  const pendingQuery = queries.find((query) => query.data === undefined);
  const refetchAll = () => Promise.all(queries.map((query) => query.refetch()));
  const header = <Header back title="Branch pickup" />;

  if (result) return <PickupResult header={header} result={result} />;
  if (pendingQuery) {
    return (
      <Screen header={header}>
        <QueryView query={{ ...pendingQuery, refetch: refetchAll }} />
      </Screen>
    );
  }
  return (
    <PickupForm
      header={header}
      customer={customerQuery.data}
      packages={packagesQuery.data}
      onRefresh={refetchAll}
      onCollected={setResult}
    />
  );
}
