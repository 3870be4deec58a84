import { CollectedDataScreen } from '../../screens/customer/profile/CollectedDataScreen';
import { DataDeletionScreen } from '../../screens/customer/profile/DataDeletionScreen';
import { DeletionBlockedScreen } from '../../screens/customer/profile/DeletionBlockedScreen';

export const profileRoutes = [
  { name: 'CollectedData', component: CollectedDataScreen },
  { name: 'DataDeletion', component: DataDeletionScreen },
  { name: 'DeletionBlocked', component: DeletionBlockedScreen },
];
