import { DeliveryBookedScreen } from '../../screens/customer/delivery/DeliveryBookedScreen';
import { DeliveryDetailScreen } from '../../screens/customer/delivery/DeliveryDetailScreen';
import { MyDeliveriesScreen } from '../../screens/customer/delivery/MyDeliveriesScreen';
import { ScheduleDeliveryScreen } from '../../screens/customer/delivery/ScheduleDeliveryScreen';
import { PickupPassScreen } from '../../screens/customer/pickup/PickupPassScreen';
import { AddressFormScreen } from '../../screens/customer/savedAddresses/AddressFormScreen';
import { SavedAddressesScreen } from '../../screens/customer/savedAddresses/SavedAddressesScreen';

export const deliveryRoutes = [
  { name: 'ScheduleDelivery', component: ScheduleDeliveryScreen },
  { name: 'DeliveryBooked', component: DeliveryBookedScreen },
  { name: 'MyDeliveries', component: MyDeliveriesScreen },
  { name: 'DeliveryDetail', component: DeliveryDetailScreen },
  { name: 'SavedAddresses', component: SavedAddressesScreen },
  { name: 'AddressForm', component: AddressFormScreen },
  { name: 'PickupPass', component: PickupPassScreen },
];
