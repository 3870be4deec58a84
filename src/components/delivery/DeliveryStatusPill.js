import { DELIVERY_STATUSES } from '../../constants/deliveryStatus';
import { Pill } from '../base/Pill';

/** @param {{ status: import('../../services/schema').DeliveryStatus }} props */
export function DeliveryStatusPill({ status }) {
  const { label, tone } = DELIVERY_STATUSES[status];
  return <Pill label={label} tone={tone} />;
}
