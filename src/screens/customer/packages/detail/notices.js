import { SLOT_WINDOWS } from '../../../../constants/deliveryStatus';
import { ORIGINS } from '../../../../constants/services';
import { formatHours, joinDetails } from '../../../../utils/format';
import { formatDate, formatDateTime, formatRelativeDay } from '../../../../utils/formatDate';

/** `Tomorrow, afternoon` */
export function formatDeliverySlot({ slotDate, slotWindow }) {
  return `${formatRelativeDay(slotDate)}, ${SLOT_WINDOWS[slotWindow].label.toLowerCase()}`;
}

function buildSideStateNotice({ status, closedAt, events }) {
  const note = events.at(-1)?.note;
  if (closedAt) {
    return {
      tone: 'neutral',
      icon: 'close-circle',
      title: 'We can’t deliver this package',
      message: note,
    };
  }
  if (status === 'exception') {
    const message = note || 'We’re looking into it and will update you here.';
    return { tone: 'danger', title: 'There’s a problem with this package', message };
  }
  if (status === 'on_hold') {
    const message = note || 'We’ll tell you as soon as it’s moving again.';
    return { tone: 'warning', icon: 'pause-circle', title: 'We’re holding this package', message };
  }
  return null;
}

function buildInvoiceNotice({ needsInvoice, acceptsUploads, invoiceStatus, invoiceRejectReason }) {
  const isRejected = acceptsUploads && invoiceStatus === 'rejected';
  if (!needsInvoice && !isRejected) return null;
  const message = isRejected
    ? `We couldn’t accept the last one: ${invoiceRejectReason}`
    : 'Customs can’t release this package without it.';
  return { tone: 'warning', icon: 'document-text', title: 'Invoice needed', message };
}

function buildReviewNotice({ invoiceStatus }) {
  if (invoiceStatus !== 'submitted') return null;
  const message = 'We’ll tell you if customs needs anything else.';
  return { icon: 'document-text', title: 'We’re checking your invoice', message };
}

function buildTransitNotice({ status, origin, readyWindow, expectedArrivalDate }) {
  if (status === 'prealerted') {
    const message = `We’ll tell you when it reaches our ${ORIGINS[origin].warehouse} warehouse.`;
    return { icon: 'time', title: 'We’re expecting this package', message };
  }
  if (readyWindow) {
    const message = `${formatDate(readyWindow.from)} to ${formatDate(readyWindow.to)}`;
    return { tone: 'success', icon: 'calendar', title: 'Estimated ready date', message };
  }
  if (expectedArrivalDate) {
    return {
      icon: 'calendar',
      title: 'Expected in Jamaica',
      message: formatDate(expectedArrivalDate),
    };
  }
  return null;
}

function buildHandoverNotice({ status, delivery, branch, recipientName, events }, onShowPass) {
  if (status === 'delivered') {
    return {
      tone: 'success',
      title: `Received by ${recipientName}`,
      message: formatDateTime(events.at(-1).at),
    };
  }
  if (delivery?.active) {
    const message = joinDetails(formatDeliverySlot(delivery), delivery.addressLabel);
    return { icon: 'car', title: 'We’re bringing it to you', message };
  }
  if (status === 'ready_for_pickup' && branch) {
    return {
      tone: 'success',
      icon: 'storefront',
      title: `Waiting for you at ${branch.name}`,
      message: formatHours(branch.hours),
      onPress: onShowPass,
    };
  }
  return null;
}

/**
 * Returns Banner props for what blocks a package, or else for what happens to it next.
 * @param {import('../../../../services/schema').Package} parcel
 * @param {() => void} onShowPass Called by the notice of a package that waits at its branch.
 */
export function buildNotices(parcel, onShowPass) {
  const sideStateNotice = buildSideStateNotice(parcel);
  const progressNotice =
    !sideStateNotice &&
    (buildHandoverNotice(parcel, onShowPass) ??
      buildTransitNotice(parcel) ??
      buildReviewNotice(parcel));
  return [sideStateNotice, buildInvoiceNotice(parcel), progressNotice].filter(Boolean);
}
