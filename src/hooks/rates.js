import { keepPreviousData, skipToken, useMutation, useQuery } from '@tanstack/react-query';
import {
  deleteRateCard,
  getEstimate,
  getSampleEstimate,
  listRateCards,
  listRateHistory,
  saveRateCard,
} from '../services/rates';
import { usePagedQuery } from './usePagedQuery';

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

/** @param {import('../services/schema').RateMode} mode */
export function useRateHistory(mode) {
  return usePagedQuery({
    queryKey: ['rateHistory', mode],
    fetchPage: (cursor) => listRateHistory(mode, cursor),
    meta: { resources: ['rateCard'] },
  });
}

export function useSaveRateCard() {
  return useMutation({
    mutationFn: saveRateCard,
    // Packages carry an estimate from their rate card.
    meta: { changedResources: ['rateCard', 'package'] },
  });
}

export function useDeleteRateCard() {
  return useMutation({ mutationFn: deleteRateCard, meta: { changedResources: ['rateCard'] } });
}

/** @param {import('../services/schema').RateCardInput | null} card Null sends no request. */
export function useSampleEstimate(card) {
  return useQuery({
    queryKey: ['sampleEstimate', card],
    queryFn: card ? () => getSampleEstimate(card) : skipToken,
    placeholderData: card ? keepPreviousData : undefined,
  });
}
