/** The tabs of a customer's package list. `countKey` is a field of the API's StatusGroupCounts. */
export const STATUS_GROUPS = {
  in_transit: { value: 'in_transit', label: 'In transit', countKey: 'inTransit' },
  ready: { value: 'ready', label: 'Ready', countKey: 'ready' },
  delivered: { value: 'delivered', label: 'Delivered', countKey: 'delivered' },
  all: { value: 'all', label: 'All', countKey: 'all' },
};
