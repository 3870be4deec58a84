import { useState } from 'react';
import { useUploadPackagePhoto } from '../../../hooks/warehouse';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';

const MAX_RECEIPT_COUNT = 20;

/**
 * @typedef {object} Receipt
 * @property {string} packageId
 * @property {import('../../../platform/types').PickedFile | null} photo Null once it is uploaded.
 * @property {boolean} hasUploadFailed
 */

/**
 * The packages just received on this phone, newest first. Their photos upload in the background,
 * and a receipt stays listed for as long as its photo has not been uploaded.
 */
export function useRecentReceipts() {
  const [receipts, setReceipts] = useState([]);
  const upload = useUploadPackagePhoto();

  function updateReceipt(packageId, changes) {
    setReceipts((current) =>
      current.map((receipt) =>
        receipt.packageId === packageId ? { ...receipt, ...changes } : receipt,
      ),
    );
  }

  async function uploadPhoto({ packageId, photo }) {
    updateReceipt(packageId, { hasUploadFailed: false });
    try {
      await upload.mutateAsync({ packageId, file: photo });
      updateReceipt(packageId, { photo: null });
    } catch (error) {
      updateReceipt(packageId, { hasUploadFailed: true });
      showErrorToast('The package is saved, but not its photo', getErrorMessage(error));
    }
  }

  function addReceipt(parcel, photo) {
    const receipt = { packageId: parcel.id, photo, hasUploadFailed: false };
    setReceipts((current) =>
      [receipt, ...current].filter((other, index) => index < MAX_RECEIPT_COUNT || other.photo),
    );
    if (photo) uploadPhoto(receipt);
  }

  return { receipts, addReceipt, uploadPhoto };
}
