import { FileViewerScreen } from '../../screens/shared/FileViewerScreen';

export const sharedRoutes = [{ name: 'FileViewer', component: FileViewerScreen }];
