import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { deleteAddress, listAddresses, saveAddress } from '../services/addresses';

const ADDRESSES_KEY = ['addresses'];

/** The customer's saved delivery addresses, oldest first. */
export function useAddresses() {
  return useQuery({
    queryKey: ADDRESSES_KEY,
    queryFn: listAddresses,
    meta: { resources: ['address'], isPersisted: true },
  });
}

function upsertAddress(addresses, address) {
  return addresses.some(({ id }) => id === address.id)
    ? addresses.map((existing) => (existing.id === address.id ? address : existing))
    : [...addresses, address];
}

export function useSaveAddress() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: saveAddress,
    // A booking selects the saved address before the list has refetched.
    onSuccess: (address) => {
      queryClient.setQueryData(ADDRESSES_KEY, (cached) => cached && upsertAddress(cached, address));
    },
    meta: { changedResources: ['address'] },
  });
}

export function useDeleteAddress() {
  return useMutation({ mutationFn: deleteAddress, meta: { changedResources: ['address'] } });
}
