import { ChangePasswordScreen } from '../../screens/account/ChangePasswordScreen';
import { EditProfileScreen } from '../../screens/account/EditProfileScreen';

export const accountRoutes = [
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];
