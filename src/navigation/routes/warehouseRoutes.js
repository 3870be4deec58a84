import { CustomerDetailScreen } from '../../screens/staff/customers/CustomerDetailScreen';
import { ClosePackageScreen } from '../../screens/staff/packages/ClosePackageScreen';
import { CorrectPackageScreen } from '../../screens/staff/packages/CorrectPackageScreen';
import { StaffPackageDetailScreen } from '../../screens/staff/packages/StaffPackageDetailScreen';
import { StaffPackageListScreen } from '../../screens/staff/packages/StaffPackageListScreen';
import { AssignOwnerScreen } from '../../screens/staff/unmatched/AssignOwnerScreen';
import { UnmatchedScreen } from '../../screens/staff/unmatched/UnmatchedScreen';

export const warehouseRoutes = [
  { name: 'StaffPackageList', component: StaffPackageListScreen },
  { name: 'StaffPackageDetail', component: StaffPackageDetailScreen },
  { name: 'CorrectPackage', component: CorrectPackageScreen },
  { name: 'ClosePackage', component: ClosePackageScreen },
  { name: 'Unmatched', component: UnmatchedScreen },
  { name: 'AssignOwner', component: AssignOwnerScreen },
  { name: 'CustomerDetail', component: CustomerDetailScreen },
];
