import { DeletionRequestsScreen } from '../../screens/staff/deletions/DeletionRequestsScreen';
import { StaffMenuScreen } from '../../screens/staff/menu/StaffMenuScreen';

export const staffMenuRoutes = [
  { name: 'StaffMenu', component: StaffMenuScreen },
  { name: 'DeletionRequests', component: DeletionRequestsScreen },
];
