import { getParcelStatusDisplay } from '../../constants/packageStatus';
import { Pill } from '../base/Pill';

/** @param {{ parcel: { status: string, origin?: string, closedAt?: string|null } }} props */
export function StatusPill({ parcel }) {
  const { label, tone } = getParcelStatusDisplay(parcel);
  return <Pill label={label} tone={tone} />;
}
