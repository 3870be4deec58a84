import { SupportThreadScreen } from '../../screens/staff/support/SupportThreadScreen';

export const inboxRoutes = [{ name: 'SupportThread', component: SupportThreadScreen }];
