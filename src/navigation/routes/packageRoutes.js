import { PackageDetailScreen } from '../../screens/customer/packages/detail/PackageDetailScreen';
import { PreAlertScreen } from '../../screens/customer/preAlert/PreAlertScreen';

export const packageRoutes = [
  { name: 'PackageDetail', component: PackageDetailScreen },
  { name: 'PreAlert', component: PreAlertScreen },
];
