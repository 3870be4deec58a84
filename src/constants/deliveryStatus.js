export const DELIVERY_STATUSES = {
  requested: { label: 'Requested', tone: 'neutral', icon: 'time-outline' },
  scheduled: { label: 'Confirmed', tone: 'violet', icon: 'calendar-outline' },
  out_for_delivery: { label: 'Out for delivery', tone: 'info', icon: 'car-outline' },
  delivered: { label: 'Delivered', tone: 'success', icon: 'checkmark-done-outline' },
  failed: { label: 'Failed', tone: 'danger', icon: 'alert-circle-outline' },
  cancelled: { label: 'Cancelled', tone: 'neutral', icon: 'close-circle-outline' },
};

export const SLOT_WINDOWS = {
  am: { value: 'am', label: 'Morning', icon: 'partly-sunny-outline' },
  pm: { value: 'pm', label: 'Afternoon', icon: 'sunny-outline' },
};

export const SLOT_WINDOW_OPTIONS = Object.values(SLOT_WINDOWS);
