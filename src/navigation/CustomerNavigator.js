import { useHome } from '../hooks/home';
import { usePickupPackages } from '../hooks/packages';
import { usePushRegistration } from '../hooks/push';
import { MyAddressesScreen } from '../screens/customer/addresses/MyAddressesScreen';
import { HomeScreen } from '../screens/customer/home/HomeScreen';
import { PackagesScreen } from '../screens/customer/packages/PackagesScreen';
import { ProfileScreen } from '../screens/customer/profile/ProfileScreen';
import { SupportScreen } from '../screens/customer/support/SupportScreen';
import { customerRoutes } from './customerRoutes';
import { RouteStack } from './RouteStack';
import { RouteTabs } from './RouteTabs';
import { sharedRoutes } from './sharedRoutes';
import { useLocalNotifications } from './useLocalNotifications';
import { usePushHandlers } from './usePushHandlers';

const ROUTES = [{ name: 'Tabs', component: CustomerTabs }, ...customerRoutes, ...sharedRoutes];

export function CustomerNavigator() {
  return <RouteStack routes={ROUTES} />;
}

// The tabs stay mounted at the bottom of the stack, so their hooks last as long as the session.
function CustomerTabs() {
  const unreadCount = useHome().data?.unreadMessageCount;
  usePushRegistration();
  usePushHandlers();
  useLocalNotifications();
  // Keeps the pickup pass in the offline cache before it is first opened.
  usePickupPackages();

  const tabs = [
    { name: 'Home', component: HomeScreen, icon: 'home' },
    { name: 'Packages', component: PackagesScreen, icon: 'cube' },
    { name: 'Addresses', component: MyAddressesScreen, icon: 'location' },
    { name: 'Support', component: SupportScreen, icon: 'chatbubbles', badge: unreadCount },
    { name: 'Profile', component: ProfileScreen, icon: 'person' },
  ];
  return <RouteTabs tabs={tabs} />;
}
