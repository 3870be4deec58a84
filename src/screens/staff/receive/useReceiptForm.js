import * as Haptics from 'expo-haptics';
import { useForm } from 'react-hook-form';
import { ROUTE_OPTIONS, toMeasurements } from '../../../components/warehouse/measurementValues';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useReceivePackage } from '../../../hooks/warehouse';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../../utils/toast';
import { useRememberedRoute } from './useRememberedRoute';

const EMPTY_BOX = {
  trackingNumber: '',
  accountNumber: '',
  weightLb: '',
  lengthIn: '',
  widthIn: '',
  heightIn: '',
  photo: null,
  // `{ id, trackingNumber }` once confirmed. The id outlasts a failed request, so that a retry
  // cannot create a second package.
  additionalBox: null,
};

/** Returns the id of a confirmed additional box, unless the tracking number has changed since. */
export function getAdditionalBoxId({ additionalBox, trackingNumber }) {
  return additionalBox?.trackingNumber === trackingNumber ? additionalBox.id : undefined;
}

/** Reports whether anything was entered besides the tracking number. */
export function hasBoxDetails(values) {
  return Object.keys(EMPTY_BOX).some((name) => name !== 'trackingNumber' && values[name]);
}

function toReceipt(values) {
  return {
    trackingNumber: values.trackingNumber,
    accountNumber: values.accountNumber,
    additionalBoxId: getAdditionalBoxId(values),
    ...toMeasurements(values),
  };
}

function announceReceipt({ customer, trackingNumber }) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
  if (customer) showSuccessToast(`Received for ${customer.fullName}`, trackingNumber);
  else showInfoToast('Received into Unmatched', trackingNumber);
}

function announceDuplicate(error) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning);
  showErrorToast(error.message, 'If this is another box, choose Additional box.');
}

/**
 * The form of the box on the scale. A receipt clears everything but the route.
 * @param {(parcel: import('../../../services/schema').Package, photo: object | null) => void} onReceived
 */
export function useReceiptForm(onReceived) {
  const form = useForm({ defaultValues: { ...EMPTY_BOX, route: ROUTE_OPTIONS[0].value } });
  const receipt = useReceivePackage();
  useRememberedRoute(form);

  function clearBox() {
    form.reset({ ...EMPTY_BOX, route: form.getValues('route') }, { keepFieldsRef: true });
  }

  const submitForm = useFormSubmit(form, receipt, {
    toVariables: toReceipt,
    errorHandlers: { already_received: announceDuplicate },
    onSuccess: (parcel, { photo }) => {
      announceReceipt(parcel);
      clearBox();
      onReceived(parcel, photo);
    },
  });

  return { form, submitForm, clearBox, isPending: receipt.isPending };
}
