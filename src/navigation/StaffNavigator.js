import { useToday } from '../hooks/today';
import { DeliveryBoardScreen } from '../screens/staff/deliveries/DeliveryBoardScreen';
import { StaffPackagesScreen } from '../screens/staff/packages/StaffPackagesScreen';
import { ReceiveScreen } from '../screens/staff/receive/ReceiveScreen';
import { InboxScreen } from '../screens/staff/support/InboxScreen';
import { TodayScreen } from '../screens/staff/today/TodayScreen';
import { accountRoutes } from './routes/accountRoutes';
import { adminRoutes } from './routes/adminRoutes';
import { customsRoutes } from './routes/customsRoutes';
import { deliveryAdminRoutes } from './routes/deliveryAdminRoutes';
import { dispatchRoutes } from './routes/dispatchRoutes';
import { inboxRoutes } from './routes/inboxRoutes';
import { sharedRoutes } from './routes/sharedRoutes';
import { staffMenuRoutes } from './routes/staffMenuRoutes';
import { warehouseRoutes } from './routes/warehouseRoutes';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';

const staffRoutes = [
  { name: 'Tabs', component: StaffTabs },
  ...warehouseRoutes,
  ...customsRoutes,
  ...dispatchRoutes,
  ...inboxRoutes,
  ...staffMenuRoutes,
  ...sharedRoutes,
  ...accountRoutes,
];
const staffAndAdminRoutes = [...staffRoutes, ...adminRoutes, ...deliveryAdminRoutes];

export function StaffNavigator({ isAdmin }) {
  return <RouteStack routes={isAdmin ? staffAndAdminRoutes : staffRoutes} />;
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
