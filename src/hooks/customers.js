import { useQuery } from '@tanstack/react-query';
import { getCustomer, listCustomers } from '../services/customers';
import { usePagedQuery } from './usePagedQuery';

/** @param {string} searchText Blank lists every customer. */
export function useCustomers(searchText) {
  return usePagedQuery({
    queryKey: ['customers', 'list', searchText],
    fetchPage: (cursor) => listCustomers(searchText, cursor),
    meta: { resources: ['user'] },
  });
}

/** @param {string} customerId */
export function useCustomer(customerId) {
  return useQuery({
    queryKey: ['customers', 'detail', customerId],
    queryFn: () => getCustomer(customerId),
    meta: { resources: ['user'] },
  });
}
