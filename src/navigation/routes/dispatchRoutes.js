import { CompleteDeliveryScreen } from '../../screens/staff/deliveries/CompleteDeliveryScreen';
import { DeliveryReasonScreen } from '../../screens/staff/deliveries/DeliveryReasonScreen';
import { StaffDeliveryDetailScreen } from '../../screens/staff/deliveries/StaffDeliveryDetailScreen';
import { BranchPickupScreen } from '../../screens/staff/pickup/BranchPickupScreen';
import { CustomerPickupScreen } from '../../screens/staff/pickup/CustomerPickupScreen';

export const dispatchRoutes = [
  { name: 'DeliveryDetail', component: StaffDeliveryDetailScreen },
  { name: 'CompleteDelivery', component: CompleteDeliveryScreen },
  { name: 'DeliveryReason', component: DeliveryReasonScreen },
  { name: 'BranchPickup', component: BranchPickupScreen },
  { name: 'CustomerPickup', component: CustomerPickupScreen },
];
