/**
 * @typedef {object} PackageAction
 * @property {string} title
 * @property {string} icon
 * @property {string} [offlineReason] Present if the action needs a connection.
 * @property {(navigation: object, parcel: import('../../../../services/schema').Package) => void} openScreen
 */

/** @type {Record<string, PackageAction>} */
export const PACKAGE_ACTIONS = {
  uploadInvoice: {
    title: 'Upload invoice',
    icon: 'cloud-upload-outline',
    offlineReason: 'Connect to upload an invoice.',
    openScreen: (navigation, { id }) => navigation.navigate('InvoiceUpload', { packageId: id }),
  },
  editPreAlert: {
    title: 'Edit pre-alert',
    icon: 'create-outline',
    offlineReason: 'Connect to edit this pre-alert.',
    openScreen: (navigation, { id }) => navigation.navigate('PreAlert', { packageId: id }),
  },
  requestDelivery: {
    title: 'Request delivery',
    icon: 'car-outline',
    offlineReason: 'Connect to request a delivery.',
    openScreen: (navigation, { id }) =>
      navigation.navigate('ScheduleDelivery', { packageIds: [id] }),
  },
  viewDelivery: {
    title: 'View delivery',
    icon: 'car-outline',
    openScreen: (navigation, { delivery }) =>
      navigation.navigate('DeliveryDetail', { deliveryRequestId: delivery.id }),
  },
  askSupport: {
    title: 'Ask about this package',
    icon: 'chatbubbles-outline',
    openScreen: (navigation, { id }) =>
      navigation.popTo('Tabs', { screen: 'Support', params: { packageId: id } }),
  },
};

/**
 * @param {import('../../../../services/schema').Package} parcel
 * @returns {PackageAction}
 */
export function getNextAction({ status, invoiceStatus, acceptsUploads, delivery, isBookable }) {
  if (status === 'exception') return PACKAGE_ACTIONS.askSupport;
  if (acceptsUploads && ['missing', 'rejected'].includes(invoiceStatus)) {
    return PACKAGE_ACTIONS.uploadInvoice;
  }
  if (status === 'prealerted') return PACKAGE_ACTIONS.editPreAlert;
  if (delivery?.active) return PACKAGE_ACTIONS.viewDelivery;
  return isBookable ? PACKAGE_ACTIONS.requestDelivery : PACKAGE_ACTIONS.askSupport;
}
