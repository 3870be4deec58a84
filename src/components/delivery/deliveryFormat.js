import { SLOT_WINDOWS } from '../../constants/deliveryStatus';
import { formatCount, formatJmd, joinDetails } from '../../utils/format';
import { formatDate } from '../../utils/formatDate';

const COORDINATE_DECIMALS = 5;

/** `12 Example Avenue, Liguanea` */
export function formatStreet({ line1, line2, town }) {
  return [line1, line2, town].filter(Boolean).join(', ');
}

/** `12 Example Avenue, Liguanea, St. Andrew`. The parish does not break across lines. */
export function formatDeliveryAddress(address) {
  return `${formatStreet(address)}, ${address.parish.replace(' ', '\u00A0')}`;
}

/** `18.02041, -76.76823` */
export function formatCoordinates({ lat, lng }) {
  return `${lat.toFixed(COORDINATE_DECIMALS)}, ${lng.toFixed(COORDINATE_DECIMALS)}`;
}

/** `J$800` or `Free` */
export function formatFee(feeJmd) {
  return feeJmd === 0 ? 'Free' : formatJmd(feeJmd);
}

/** `Mon 11 Jan · Afternoon` */
export function formatSlot({ slotDate, slotWindow }) {
  return joinDetails(formatDate(slotDate), SLOT_WINDOWS[slotWindow].label);
}

/** `3 packages · fee J$800` */
export function formatPackagesAndFee({ packages, feeJmd }) {
  const fee = feeJmd === 0 ? 'no fee' : `fee ${formatJmd(feeJmd)}`;
  return joinDetails(formatCount(packages.length, 'package'), fee);
}

/** `Booked for Mon 11 Jan` for a package on an active delivery request; otherwise ''. */
export function formatActiveBooking({ delivery }) {
  return delivery?.active ? `Booked for ${formatDate(delivery.slotDate)}` : '';
}
