import { usePackage } from '../../../hooks/packages';

/** @import { Package } from '../../../services/schema' */

const STATUS_MESSAGES = {
  approved: 'This package’s invoice has already been approved.',
  rejected: 'This package’s invoice has already been rejected.',
  missing: 'This invoice is no longer on the package.',
};

function findConflict(parcel, latestParcel) {
  const { invoice, invoiceStatus } = latestParcel;
  if (invoiceStatus !== 'submitted') return { message: STATUS_MESSAGES[invoiceStatus] };
  if (invoice.id === parcel.invoice.id) return null;
  return { message: 'This invoice was replaced. Review the new one.', replacement: latestParcel };
}

/**
 * Tells why the invoice of the snapshot `parcel` can no longer be reviewed, from a live update or
 * else from the 409 of `reviewMutation`.
 * @param {Package} parcel
 * @param {import('@tanstack/react-query').UseMutationResult} reviewMutation
 * @returns {{ message: string, replacement?: Package } | null}
 */
export function useReviewConflict(parcel, reviewMutation) {
  const { data, isSuccess, isFetchedAfterMount } = usePackage(parcel.id);
  // The reviewer's own decision also arrives as a live update.
  if (reviewMutation.isPending || reviewMutation.isSuccess) return null;

  // Data cached before the mount can be older than the snapshot.
  const conflict = findConflict(parcel, isSuccess && isFetchedAfterMount ? data : parcel);
  const { error } = reviewMutation;
  return conflict ?? (error?.status === 409 ? { message: error.message } : null);
}
