import { NotificationSettingsScreen } from '../../screens/customer/notifications/NotificationSettingsScreen';
import { NotificationsScreen } from '../../screens/customer/notifications/NotificationsScreen';

export const notificationRoutes = [
  { name: 'Notifications', component: NotificationsScreen },
  { name: 'NotificationSettings', component: NotificationSettingsScreen },
];
