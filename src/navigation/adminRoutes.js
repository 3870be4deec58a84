import { BranchFormScreen } from '../screens/admin/branches/BranchFormScreen';
import { BranchListScreen } from '../screens/admin/branches/BranchListScreen';
import { CertificateUploadScreen } from '../screens/admin/certificate/CertificateUploadScreen';
import { ClosureDatesScreen } from '../screens/admin/delivery/ClosureDatesScreen';
import { DeliveryFeesScreen } from '../screens/admin/delivery/DeliveryFeesScreen';
import { RateCardFormScreen } from '../screens/admin/rates/RateCardFormScreen';
import { RateCardsScreen } from '../screens/admin/rates/RateCardsScreen';
import { StaffAccountFormScreen } from '../screens/admin/staff/StaffAccountFormScreen';
import { StaffAccountsScreen } from '../screens/admin/staff/StaffAccountsScreen';
import { WarehouseAddressesScreen } from '../screens/admin/warehouses/WarehouseAddressesScreen';
import { WarehouseAddressFormScreen } from '../screens/admin/warehouses/WarehouseAddressFormScreen';

/** The routes that an admin has in addition to `staffRoutes`. */
export const adminRoutes = [
  { name: 'BranchList', component: BranchListScreen },
  { name: 'BranchForm', component: BranchFormScreen },
  { name: 'RateCards', component: RateCardsScreen },
  { name: 'RateCardForm', component: RateCardFormScreen },
  { name: 'WarehouseAddresses', component: WarehouseAddressesScreen },
  { name: 'WarehouseAddressForm', component: WarehouseAddressFormScreen },
  { name: 'CertificateUpload', component: CertificateUploadScreen },
  { name: 'StaffAccounts', component: StaffAccountsScreen },
  { name: 'StaffAccountForm', component: StaffAccountFormScreen },
  { name: 'DeliveryFees', component: DeliveryFeesScreen },
  { name: 'ClosureDates', component: ClosureDatesScreen },
];
