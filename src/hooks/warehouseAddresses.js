import { useMutation, useQuery } from '@tanstack/react-query';
import { listWarehouseAddresses, saveWarehouseAddress } from '../services/warehouseAddresses';

export function useWarehouseAddresses() {
  return useQuery({
    queryKey: ['warehouseAddresses'],
    queryFn: listWarehouseAddresses,
    // The lines contain the user's name.
    meta: { resources: ['warehouseAddress', 'user'], isPersisted: true },
  });
}

export function useSaveWarehouseAddress() {
  return useMutation({
    mutationFn: saveWarehouseAddress,
    meta: { changedResources: ['warehouseAddress'] },
  });
}
