import { useToday } from '../hooks/today';
import { DeliveryBoardScreen } from '../screens/staff/deliveries/DeliveryBoardScreen';
import { StaffPackagesScreen } from '../screens/staff/packages/StaffPackagesScreen';
import { ReceiveScreen } from '../screens/staff/receive/ReceiveScreen';
import { InboxScreen } from '../screens/staff/support/InboxScreen';
import { TodayScreen } from '../screens/staff/today/TodayScreen';
import { adminRoutes } from './adminRoutes';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';
import { sharedRoutes } from './sharedRoutes';
import { staffRoutes } from './staffRoutes';

const ROUTES = [{ name: 'Tabs', component: StaffTabs }, ...staffRoutes, ...sharedRoutes];

export function StaffNavigator({ isAdmin }) {
  return <RouteStack routes={isAdmin ? [...ROUTES, ...adminRoutes] : ROUTES} />;
}

function StaffTabs() {
  const unreadCount = useToday().data?.unreadMessageCount;
  const tabs = [
    { name: 'Today', component: TodayScreen, icon: 'grid' },
    { name: 'Receive', component: ReceiveScreen, icon: 'scan' },
    { name: 'Packages', component: StaffPackagesScreen, icon: 'cube' },
    { name: 'Deliveries', component: DeliveryBoardScreen, icon: 'car' },
    { name: 'Inbox', component: InboxScreen, icon: 'chatbubbles', badge: unreadCount },
  ];
  return <RouteTabs tabs={tabs} />;
}
