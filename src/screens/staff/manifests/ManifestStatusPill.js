import { Pill } from '../../../components/base/Pill';
import { PACKAGE_STATUSES } from '../../../constants/packageStatus';

// The full labels leave no room for the reference beside them.
const SHORT_LABELS = {
  in_transit: 'On the way',
  arrived_jamaica: 'Arrived',
  ready_for_pickup: 'Ready',
};

/** @param {{ status: import('../../../services/schema').PackageStatus }} props */
export function ManifestStatusPill({ status }) {
  const { label, tone } = PACKAGE_STATUSES[status];
  return <Pill label={SHORT_LABELS[status] ?? label} tone={tone} />;
}
