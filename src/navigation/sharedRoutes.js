import { ChangePasswordScreen } from '../screens/account/ChangePasswordScreen';
import { EditProfileScreen } from '../screens/account/EditProfileScreen';
import { FileViewerScreen } from '../screens/shared/FileViewerScreen';
import { InvoiceUploadScreen } from '../screens/shared/InvoiceUploadScreen';

/** The routes of every signed-in role. */
export const sharedRoutes = [
  { name: 'FileViewer', component: FileViewerScreen },
  { name: 'InvoiceUpload', component: InvoiceUploadScreen },
  { name: 'EditProfile', component: EditProfileScreen },
  { name: 'ChangePassword', component: ChangePasswordScreen },
];
