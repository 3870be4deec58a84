import { SLOT_WINDOWS } from '../../../constants/deliveryStatus';
import { joinDetails } from '../../../utils/format';
import { formatDate } from '../../../utils/formatDate';

function formatGroupTitle({ slotDate, slotWindow, address }, view) {
  return joinDetails(
    view !== 'today' && formatDate(slotDate),
    SLOT_WINDOWS[slotWindow].label,
    address.parish,
  );
}

/**
 * Inserts a label row before each run of deliveries with the same date, window and parish.
 * @param {import('../../../services/schema').DeliveryRequest[]} deliveries In the server's order.
 * @param {'overdue' | 'today' | 'upcoming'} view
 * @returns {{ id: string, title?: string, delivery?: object }[]}
 */
export function buildBoardRows(deliveries, view) {
  return deliveries.flatMap((delivery, index) => {
    const row = { id: delivery.id, delivery };
    const title = formatGroupTitle(delivery, view);
    const isGroupStart = index === 0 || title !== formatGroupTitle(deliveries[index - 1], view);
    return isGroupStart ? [{ id: `label-${delivery.id}`, title }, row] : [row];
  });
}
