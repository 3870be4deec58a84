/** The route and the ListRow props of each admin editor, in menu order. */
export const EDITOR_LINKS = {
  branches: {
    route: 'BranchList',
    title: 'Branches',
    subtitle: 'Where customers collect',
    icon: 'storefront-outline',
    tone: 'success',
  },
  warehouseAddresses: {
    route: 'WarehouseAddresses',
    title: 'Warehouse addresses',
    subtitle: 'Florida air, Florida sea and China',
    icon: 'location-outline',
    tone: 'info',
  },
  rateCards: {
    route: 'RateCards',
    title: 'Rates',
    subtitle: 'Freight, handling and duty',
    icon: 'pricetags-outline',
    tone: 'violet',
  },
  deliveryFees: {
    route: 'DeliveryFees',
    title: 'Delivery fees',
    subtitle: 'One fee for each parish',
    icon: 'car-outline',
    tone: 'info',
  },
  closureDates: {
    route: 'ClosureDates',
    title: 'Closure dates',
    subtitle: 'Days without deliveries',
    icon: 'calendar-outline',
    tone: 'danger',
  },
  certificate: {
    route: 'CertificateUpload',
    title: 'Tax certificate',
    subtitle: 'Florida sales tax exemption',
    icon: 'ribbon-outline',
    tone: 'warning',
  },
  staffAccounts: {
    route: 'StaffAccounts',
    title: 'Staff accounts',
    subtitle: 'Who can sign in, and their role',
    icon: 'people-outline',
    tone: 'success',
  },
};
