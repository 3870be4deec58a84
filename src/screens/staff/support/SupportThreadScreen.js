import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { ThreadView } from '../../../components/support/ThreadView';
import { useThread } from '../../../hooks/support';
import { joinDetails } from '../../../utils/format';

export function SupportThreadScreen({ navigation, route }) {
  const { customerId } = route.params;
  const customer = useThread(customerId).data?.customer;
  return (
    <ThreadView
      threadId={customerId}
      header={
        <Header
          back
          title={customer?.fullName ?? 'Conversation'}
          subtitle={joinDetails(customer?.accountNumber, customer?.companyName)}
          actions={
            <HeaderButton
              icon="cube-outline"
              label="Customer’s packages"
              onPress={() => navigation.navigate('CustomerDetail', { customerId })}
            />
          }
        />
      }
      empty={
        <EmptyState
          illustration="chat"
          title="No messages yet"
          message="Write below to start the conversation. The customer gets a notification."
        />
      }
    />
  );
}
