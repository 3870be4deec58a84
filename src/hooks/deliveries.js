import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import {
  applyDeliveryAction,
  bookDelivery,
  getDelivery,
  getDeliveryBoard,
  getDeliveryOptions,
  listDeliveries,
  uploadDeliveryPhoto,
} from '../services/deliveries';
import { flattenPages, usePagedQuery } from './usePagedQuery';
import { useUploadMutation } from './useUploadMutation';

const LISTS_KEY = ['deliveries', 'list'];
const getDetailKey = (deliveryRequestId) => ['deliveries', 'detail', deliveryRequestId];

// Writes a mutation's response to the cache, so that no stale action shows until the refetch ends.
function useCacheDelivery() {
  const queryClient = useQueryClient();
  return function cacheDelivery(delivery) {
    const updatePage = (page) => ({
      ...page,
      items: page.items.map((item) => (item.id === delivery.id ? delivery : item)),
    });
    queryClient.setQueryData(getDetailKey(delivery.id), delivery);
    queryClient.setQueriesData(
      { queryKey: LISTS_KEY },
      (list) => list && { ...list, pages: list.pages.map(updatePage) },
    );
  };
}

/** The bookable dates and, with `addressId`, the fee. Both expire, so neither outlives its screen. */
export function useDeliveryOptions(addressId) {
  return useQuery({
    queryKey: ['deliveryOptions', addressId],
    queryFn: () => getDeliveryOptions(addressId),
    gcTime: 0,
    meta: { resources: ['deliveryOptions', 'address'] },
  });
}

export function useBookDelivery() {
  return useMutation({
    mutationFn: bookDelivery,
    onSuccess: useCacheDelivery(),
    meta: { changedResources: ['deliveryRequest', 'package', 'deliveryOptions'] },
  });
}

/** @param {'upcoming' | 'past'} period */
export function useDeliveries(period) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, { period }],
    fetchPage: (cursor) => listDeliveries({ period, cursor }),
    meta: { resources: ['deliveryRequest'], isPersisted: true },
  });
}

/** @param {'overdue' | 'today' | 'upcoming'} view */
export function useDeliveryBoard(view) {
  return usePagedQuery({
    queryKey: [...LISTS_KEY, { view }],
    fetchPage: (cursor) => getDeliveryBoard({ view, cursor }),
    // Each delivery includes its customer's name and phone.
    meta: { resources: ['deliveryRequest', 'user'] },
  });
}

/** Starts from a cached list's copy, so that a listed delivery opens at once and offline. */
export function useDelivery(deliveryRequestId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: getDetailKey(deliveryRequestId),
    queryFn: () => getDelivery(deliveryRequestId),
    initialData: () =>
      queryClient
        .getQueriesData({ queryKey: LISTS_KEY })
        .flatMap(([, list]) => flattenPages(list))
        .find(({ id }) => id === deliveryRequestId),
    initialDataUpdatedAt: 0,
    meta: { resources: ['deliveryRequest', 'package', 'user'], isPersisted: true },
  });
}

/** The mutation takes `{ action, recipientName?, reason? }`. */
export function useDeliveryAction(deliveryRequestId) {
  return useMutation({
    mutationFn: (input) => applyDeliveryAction(deliveryRequestId, input),
    onSuccess: useCacheDelivery(),
    meta: { changedResources: ['deliveryRequest', 'package'] },
  });
}

export function useUploadDeliveryPhoto(deliveryRequestId) {
  return useUploadMutation({
    mutationFn: (file, options) => uploadDeliveryPhoto(deliveryRequestId, file, options),
    meta: { changedResources: ['deliveryRequest'] },
  });
}
