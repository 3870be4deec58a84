import { ClosureDatesScreen } from '../../screens/admin/delivery/ClosureDatesScreen';
import { DeliveryFeesScreen } from '../../screens/admin/delivery/DeliveryFeesScreen';

export const deliveryAdminRoutes = [
  { name: 'DeliveryFees', component: DeliveryFeesScreen },
  { name: 'ClosureDates', component: ClosureDatesScreen },
];
