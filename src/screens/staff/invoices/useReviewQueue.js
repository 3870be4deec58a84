import { useEffect, useState } from 'react';
import { useInvoicesToReview } from '../../../hooks/invoiceReviews';
import { flattenPages } from '../../../hooks/usePagedQuery';

/**
 * Steps through the submitted invoices, oldest first. `parcel` is a snapshot that only the
 * reviewer's own action replaces, so a live update never changes the file on screen.
 */
export function useReviewQueue() {
  const { data, error, isPending, isFetching, hasNextPage, fetchNextPage, refetch } =
    useInvoicesToReview();
  const [parcel, setParcel] = useState(null);
  // A finished invoice stays in `data` until the refetch that follows its review.
  const [finishedIds, setFinishedIds] = useState([]);
  const [skippedIds, setSkippedIds] = useState([]);

  const waitingPackages = flattenPages(data).filter(
    ({ invoice }) => !finishedIds.includes(invoice.id),
  );
  const nextParcel = waitingPackages.find(({ invoice }) => !skippedIds.includes(invoice.id));
  if (!parcel && nextParcel) setParcel(nextParcel);

  const needsNextPage = !parcel && hasNextPage && !isFetching && !error;
  useEffect(() => {
    if (needsNextPage) fetchNextPage();
  }, [needsNextPage, fetchNextPage, data]);

  function finishInvoice() {
    setFinishedIds([...finishedIds, parcel.invoice.id]);
    setParcel(null);
  }

  function skipInvoice() {
    setSkippedIds([...skippedIds, parcel.invoice.id]);
    setParcel(null);
  }

  return {
    parcel,
    error,
    isLoading: isPending || hasNextPage,
    skippedCount: waitingPackages.filter(({ invoice }) => skippedIds.includes(invoice.id)).length,
    refetch,
    showPackage: setParcel,
    finishInvoice,
    skipInvoice,
    restoreSkippedInvoices: () => setSkippedIds([]),
  };
}
