import { BatchUpdateScreen } from '../../screens/staff/batch/BatchUpdateScreen';
import { InvoiceReviewScreen } from '../../screens/staff/invoices/InvoiceReviewScreen';
import { ManifestDetailScreen } from '../../screens/staff/manifests/ManifestDetailScreen';
import { ManifestFormScreen } from '../../screens/staff/manifests/ManifestFormScreen';
import { ManifestScanScreen } from '../../screens/staff/manifests/ManifestScanScreen';
import { ManifestSelectionScreen } from '../../screens/staff/manifests/ManifestSelectionScreen';
import { ManifestsScreen } from '../../screens/staff/manifests/ManifestsScreen';

export const customsRoutes = [
  { name: 'Manifests', component: ManifestsScreen },
  { name: 'ManifestDetail', component: ManifestDetailScreen },
  { name: 'ManifestForm', component: ManifestFormScreen },
  { name: 'ManifestScan', component: ManifestScanScreen },
  { name: 'ManifestSelection', component: ManifestSelectionScreen },
  { name: 'BatchUpdate', component: BatchUpdateScreen },
  { name: 'InvoiceReview', component: InvoiceReviewScreen },
];
