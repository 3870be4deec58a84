import { Button } from '../../../components/base/Button';
import { Card } from '../../../components/base/Card';
import { ListCard } from '../../../components/base/ListCard';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { CustomerSearch } from '../../../components/customers/CustomerSearch';
import { QueryView } from '../../../components/feedback/QueryView';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { usePackage } from '../../../hooks/packages';
import { showInfoToast } from '../../../utils/toast';
import { LabelSummary } from './LabelSummary';
import { useAssignOwner } from './useAssignOwner';

function buildQuestion({ customer: owner, trackingNumber }, customer) {
  const outcome = `${trackingNumber} goes to account ${customer.accountNumber}, and we’ll notify them.`;
  return {
    title: `Assign to ${customer.fullName}?`,
    message: owner
      ? `${outcome} Any invoice and details from ${owner.fullName} return to them as a pre-alert.`
      : outcome,
    confirmLabel: 'Assign',
    icon: 'person-add-outline',
  };
}

/** Finds the owner of an unmatched package, or a new owner for a mismatched one. */
export function AssignOwnerScreen({ navigation, route }) {
  const { packageId } = route.params;
  const confirm = useConfirm();
  const packageQuery = usePackage(packageId);
  const { assignOwner, pendingCustomerId } = useAssignOwner(packageId);
  const parcel = packageQuery.data;

  async function handleSelect(customer) {
    if (pendingCustomerId) return;
    if (customer.id === parcel.userId) {
      showInfoToast(`${customer.fullName} already owns this package`);
      return;
    }
    const isAssigned =
      (await confirm(buildQuestion(parcel, customer))) && (await assignOwner(customer));
    if (isAssigned && navigation.isFocused()) navigation.goBack();
  }

  if (!parcel) {
    return (
      <Screen header={<Header back title="Find the owner" />}>
        <QueryView query={packageQuery} />
      </Screen>
    );
  }

  return (
    <CustomerSearch
      title={parcel.customer ? 'Change owner' : 'Find the owner'}
      footer={pendingCustomerId && <Button loading title="Assigning…" />}
      onSelect={handleSelect}
    >
      <Card>
        <LabelSummary parcel={parcel} />
      </Card>
      {parcel.suggestedOwners?.length > 0 && (
        <>
          <GroupLabel title="Pre-alerted by" icon="link-outline" />
          <ListCard>
            {parcel.suggestedOwners.map((customer) => (
              <CustomerRow
                key={customer.id}
                customer={customer}
                onPress={() => handleSelect(customer)}
              />
            ))}
          </ListCard>
        </>
      )}
      <GroupLabel title="All customers" />
    </CustomerSearch>
  );
}
