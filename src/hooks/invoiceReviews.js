import { useMutation } from '@tanstack/react-query';
import { listInvoicesToReview, reviewInvoice } from '../services/invoiceReviews';
import { usePagedQuery } from './usePagedQuery';

export function useInvoicesToReview() {
  return usePagedQuery({
    queryKey: ['invoicesToReview'],
    fetchPage: listInvoicesToReview,
    // Never cached between visits, because the review starts with the first result.
    gcTime: 0,
    meta: { resources: ['package'] },
  });
}

export function useReviewInvoice(invoiceId) {
  return useMutation({
    mutationFn: (review) => reviewInvoice(invoiceId, review),
    meta: { changedResources: ['package'] },
  });
}
