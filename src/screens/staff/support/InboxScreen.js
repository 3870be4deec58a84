import { Pill } from '../../../components/base/Pill';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useThreads } from '../../../hooks/support';
import { useToday } from '../../../hooks/today';
import { formatNumber } from '../../../utils/format';
import { formatElapsed } from '../../../utils/formatDate';
import { ThreadCard } from './ThreadCard';

const renderThread = ({ item }) => <ThreadCard thread={item} />;

export function InboxScreen({ navigation }) {
  const query = useThreads();
  return (
    <Screen scroll={false} header={<InboxHeader />} updatedAt={query.dataUpdatedAt}>
      <PagedList
        query={query}
        renderItem={renderThread}
        empty={
          <EmptyState
            illustration="chat"
            title="No conversations yet"
            message="Customers’ messages appear here. You can also write first."
            actionLabel="Find a customer"
            onAction={() => navigation.navigate('Today')}
          />
        }
      />
    </Screen>
  );
}

function InboxHeader() {
  const today = useToday().data;
  if (!today?.oldestUnreadMessageAt)
    return <Header title="Inbox" subtitle="Messages from customers" />;
  return (
    <Header
      title="Inbox"
      subtitle={`Longest wait ${formatElapsed(today.oldestUnreadMessageAt)}`}
      actions={<Pill tone="onHeader" label={`${formatNumber(today.unreadMessageCount)} unread`} />}
    />
  );
}
