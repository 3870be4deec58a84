import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { useHome } from '../../../hooks/home';
import { useNotifications } from '../../../hooks/notifications';
import { formatNumber } from '../../../utils/format';
import { formatDayHeading } from '../../../utils/formatDate';
import { MarkAllReadButton } from './MarkAllReadButton';
import { NotificationCard } from './NotificationCard';

function insertDayHeadings(notifications) {
  const headings = notifications.map(({ createdAt }) => formatDayHeading(createdAt));
  return notifications.flatMap((notification, index) => {
    const heading = headings[index];
    if (heading === headings[index - 1]) return notification;
    return [{ id: `heading-${notification.id}`, heading }, notification];
  });
}

const getRowType = (row) => (row.heading ? 'heading' : 'notification');
const renderRow = ({ item }) =>
  item.heading ? <GroupLabel title={item.heading} /> : <NotificationCard notification={item} />;

export function NotificationsScreen({ navigation }) {
  const query = useNotifications();
  const unreadCount = useHome().data?.unreadNotificationCount ?? 0;
  return (
    <Screen
      scroll={false}
      updatedAt={query.dataUpdatedAt}
      header={
        <Header
          back
          title="Notifications"
          subtitle={unreadCount > 0 ? `${formatNumber(unreadCount)} unread` : ''}
          actions={
            <HeaderButton
              icon="settings-outline"
              label="Notification settings"
              onPress={() => navigation.navigate('NotificationSettings')}
            />
          }
        />
      }
      footer={query.data && unreadCount > 0 && <MarkAllReadButton />}
    >
      <PagedList
        query={query}
        buildRows={insertDayHeadings}
        getItemType={getRowType}
        renderItem={renderRow}
        empty={
          <EmptyState
            illustration="bell"
            title="No notifications yet"
            message="Shop with your USA or China address, and each step of the journey shows up here."
            actionLabel="See my addresses"
            onAction={() => navigation.popTo('Tabs', { screen: 'Addresses' })}
          />
        }
      />
    </Screen>
  );
}
