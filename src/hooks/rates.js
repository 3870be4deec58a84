import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { getEstimate, listRateCards } from '../services/rates';

/** The rate cards in force today. */
export function useRateCards() {
  return useQuery({
    queryKey: ['rateCards'],
    queryFn: listRateCards,
    meta: { resources: ['rateCard'], isPersisted: true },
  });
}

/**
 * Keeps the previous estimate as `data` until the next one arrives.
 * @param {import('../services/rates').EstimateParams | null} params Null sends no request.
 */
export function useEstimate(params) {
  return useQuery({
    queryKey: ['estimate', params],
    queryFn: params ? () => getEstimate(params) : skipToken,
    placeholderData: params ? keepPreviousData : undefined,
    meta: { resources: ['rateCard'] },
  });
}
