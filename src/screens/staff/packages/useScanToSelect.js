import { useMutation } from '@tanstack/react-query';
import * as Haptics from 'expo-haptics';
import { getErrorMessage } from '../../../services/apiError';
import { listPackages } from '../../../services/packages';
import { formatCount } from '../../../utils/format';
import { showErrorToast, showInfoToast, showSuccessToast } from '../../../utils/toast';

// Couriers reuse numbers, and a pre-alert is not a box, so neither can be the one that was scanned.
const isInCustody = ({ receivedAt, closedAt, status }) =>
  receivedAt && !closedAt && status !== 'delivered';

function refuseScan(title, barcode) {
  Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error);
  showErrorToast(title, barcode);
}

/**
 * @param {import('../../../hooks/usePackageSelection').PackageSelection} selection
 * @param {import('../../../services/packages').PackageFilter} filter Limits what a scan can select.
 * @returns {(barcode: string) => Promise<void>} Selects every box of a tracking number.
 */
export function useScanToSelect({ selectedIds, selectPackages }, filter) {
  const search = useMutation({
    mutationFn: (trackingNumber) => listPackages({ ...filter, trackingNumber }),
  });

  function selectBoxes(boxes) {
    const [{ trackingNumber }] = boxes;
    selectPackages(boxes);
    if (boxes.every(({ id }) => selectedIds.includes(id)))
      showInfoToast('Already selected', trackingNumber);
    else showSuccessToast(`Selected ${formatCount(boxes.length, 'box', 'boxes')}`, trackingNumber);
  }

  return async function selectByBarcode(barcode) {
    try {
      const { items } = await search.mutateAsync(barcode);
      const boxes = items.filter(isInCustody);
      if (boxes.length > 0) selectBoxes(boxes);
      else refuseScan('No box on this list has that number', barcode);
    } catch (error) {
      refuseScan(getErrorMessage(error), barcode);
    }
  };
}
