import { useMutation, useQuery } from '@tanstack/react-query';
import {
  deleteClosureDate,
  listClosureDates,
  listDeliveryFees,
  saveClosureDate,
  saveDeliveryFees,
} from '../services/deliverySettings';

/** Never cached between visits, because the editor reads its default values once. */
export function useDeliveryFees() {
  return useQuery({
    queryKey: ['deliveryFees'],
    queryFn: listDeliveryFees,
    gcTime: 0,
    meta: { resources: ['deliveryFee'] },
  });
}

export function useSaveDeliveryFees() {
  return useMutation({ mutationFn: saveDeliveryFees, meta: { changedResources: ['deliveryFee'] } });
}

export function useClosureDates() {
  return useQuery({
    queryKey: ['closureDates'],
    queryFn: listClosureDates,
    meta: { resources: ['closureDate'] },
  });
}

export function useSaveClosureDate() {
  return useMutation({ mutationFn: saveClosureDate, meta: { changedResources: ['closureDate'] } });
}

export function useDeleteClosureDate() {
  return useMutation({
    mutationFn: deleteClosureDate,
    meta: { changedResources: ['closureDate'] },
  });
}
