import { ORIGINS } from './services';

export const PROGRESS_STEP_COUNT = 5;

/** In journey order. A side state has no `progress` of its own. */
export const PACKAGE_STATUSES = {
  prealerted: { label: 'Pre-alert added', tone: 'neutral', icon: 'time-outline', progress: 0 },
  received_warehouse: { label: 'At warehouse', tone: 'violet', icon: 'cube-outline', progress: 1 },
  in_transit: {
    label: 'On the way to Jamaica',
    tone: 'info',
    icon: 'navigate-outline',
    progress: 2,
  },
  arrived_jamaica: { label: 'Arrived in Jamaica', tone: 'info', icon: 'flag-outline', progress: 3 },
  customs: { label: 'At customs', tone: 'warning', icon: 'shield-checkmark-outline', progress: 3 },
  ready_for_pickup: {
    label: 'Ready for pickup',
    tone: 'success',
    icon: 'checkmark-circle-outline',
    progress: 4,
  },
  out_for_delivery: { label: 'Out for delivery', tone: 'info', icon: 'car-outline', progress: 4 },
  delivered: { label: 'Delivered', tone: 'success', icon: 'checkmark-done-outline', progress: 5 },
  on_hold: { label: 'On hold', tone: 'warning', icon: 'pause-circle-outline' },
  exception: { label: 'Needs attention', tone: 'danger', icon: 'alert-circle-outline' },
};

const CLOSED = { label: 'Closed', tone: 'neutral', icon: 'close-circle-outline' };

export const INVOICE_STATUSES = {
  missing: { label: 'No invoice yet', tone: 'warning' },
  submitted: { label: 'Under review', tone: 'info' },
  approved: { label: 'Approved', tone: 'success' },
  rejected: { label: 'Rejected', tone: 'danger' },
};

/**
 * @param {keyof typeof PACKAGE_STATUSES} status
 * @param {'USA'|'CN'} [origin] Names the warehouse in the label.
 * @returns {{ label: string, tone: string, icon: string }}
 */
export function getStatusDisplay(status, origin) {
  const display = PACKAGE_STATUSES[status];
  if (status !== 'received_warehouse' || !origin) return display;
  return { ...display, label: `At ${ORIGINS[origin].warehouse} warehouse` };
}

/** Returns the label, tone and icon of a package's current state. */
export function getParcelStatusDisplay({ status, origin, closedAt }) {
  return closedAt ? CLOSED : getStatusDisplay(status, origin);
}

/** Returns the completed steps. In a side state they are those of the last main status. */
export function getParcelProgress({ status, mainStatus }) {
  return PACKAGE_STATUSES[status].progress ?? PACKAGE_STATUSES[mainStatus].progress;
}
