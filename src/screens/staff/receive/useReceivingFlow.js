import { useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { useReceiptLookup } from '../../../hooks/warehouse';
import { useBoxPhoto } from './useBoxPhoto';
import { useEntryMethod } from './useEntryMethod';
import { hasBoxDetails, useReceiptForm } from './useReceiptForm';
import { useRecentReceipts } from './useRecentReceipts';

const DISCARD_QUESTION = {
  title: 'Clear this box?',
  message: 'What you entered for it hasn’t been saved.',
  confirmLabel: 'Clear',
  cancelLabel: 'Keep editing',
  destructive: true,
};

/**
 * The loop of the Receive screen: scan, complete the form, receive, and get ready for the next box.
 * A barcode that is scanned while a box is being entered waits in `strayBarcode` for a decision.
 */
export function useReceivingFlow() {
  const confirm = useConfirm();
  const { receipts, addReceipt, uploadPhoto } = useRecentReceipts();
  const [strayBarcode, setStrayBarcode] = useState(null);
  const isCameraScanRef = useRef(false);
  const { form, submitForm, clearBox, isPending } = useReceiptForm(handleReceived);
  const prepareNextEntry = useEntryMethod(form);
  const boxPhoto = useBoxPhoto(form.control);
  const trackingNumber = useWatch({ control: form.control, name: 'trackingNumber' });
  const { lookup } = useReceiptLookup('trackingNumber', trackingNumber);

  function handleReceived(parcel, photo) {
    addReceipt(parcel, photo);
    prepareNextEntry(isCameraScanRef.current ? 'camera' : 'keyboard');
    isCameraScanRef.current = false;
  }

  function acceptBarcode(barcode) {
    isCameraScanRef.current = true;
    setStrayBarcode(null);
    form.setValue('trackingNumber', barcode, { shouldValidate: true });
    form.setFocus(form.getValues('accountNumber') ? 'weightLb' : 'accountNumber');
  }

  function handleScan(barcode) {
    const values = form.getValues();
    if (barcode === values.trackingNumber) return;
    const isRepeatedBox = lookup?.receivedPackages.length > 0 && !hasBoxDetails(values);
    if (values.trackingNumber.trim() === '' || isRepeatedBox) acceptBarcode(barcode);
    else setStrayBarcode(barcode);
  }

  function receiveBox() {
    // A photo that is still being encoded would otherwise be attached to the next box.
    if (boxPhoto.isPending) return;
    setStrayBarcode(null);
    submitForm();
  }

  async function discardBox() {
    if (hasBoxDetails(form.getValues()) && !(await confirm(DISCARD_QUESTION))) return;
    clearBox();
  }

  return {
    form,
    lookup,
    boxPhoto,
    isPending,
    receipts,
    strayBarcode,
    handleScan,
    acceptStrayBarcode: () => acceptBarcode(strayBarcode),
    ignoreStrayBarcode: () => setStrayBarcode(null),
    receiveBox,
    discardBox,
    uploadPhoto,
  };
}
