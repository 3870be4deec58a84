import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { usePackage } from '../../../hooks/packages';
import { PreAlertForm } from './PreAlertForm';

function PreAlertEditor({ packageId }) {
  const query = usePackage(packageId);
  const header = <Header back title="Edit pre-alert" />;
  if (query.data) return <PreAlertForm header={header} parcel={query.data} />;
  return (
    <Screen header={header}>
      <QueryView query={query} skeleton={<FormSkeleton count={6} />} />
    </Screen>
  );
}

/** Edits the pre-alert `packageId`, or else adds one, starting from `trackingNumber`. */
export function PreAlertScreen({ route }) {
  const { packageId, trackingNumber } = route.params ?? {};
  if (packageId) return <PreAlertEditor packageId={packageId} />;
  return (
    <PreAlertForm
      header={<Header back title="Add pre-alert" subtitle="Tell us what’s coming" />}
      parcel={{ trackingNumber }}
    />
  );
}
