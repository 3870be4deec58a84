import { BranchesScreen } from '../../screens/customer/branches/BranchesScreen';
import { CertificateScreen } from '../../screens/customer/certificate/CertificateScreen';

export const catalogRoutes = [
  { name: 'Certificate', component: CertificateScreen },
  { name: 'Branches', component: BranchesScreen },
];
