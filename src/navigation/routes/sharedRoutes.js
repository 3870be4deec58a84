import { FileViewerScreen } from '../../screens/shared/FileViewerScreen';
import { InvoiceUploadScreen } from '../../screens/shared/InvoiceUploadScreen';

export const sharedRoutes = [
  { name: 'FileViewer', component: FileViewerScreen },
  { name: 'InvoiceUpload', component: InvoiceUploadScreen },
];
