import { apiClient } from './apiClient';

/** @import { Estimate, operations, RateCard, RateCardInput, RateMode } from './schema' */
/** @typedef {operations['getEstimate']['parameters']['query']} EstimateParams */
/** @typedef {RateCard & { period: 'scheduled' | 'current' | 'past' }} RateHistoryEntry */

/** @returns {Promise<RateCard[]>} The cards in force today, at most one for each mode. */
export async function listRateCards() {
  const { items } = await apiClient.get('/rate-cards');
  return items;
}

/**
 * @param {EstimateParams} params
 * @returns {Promise<Estimate>}
 */
export const getEstimate = (params) => apiClient.get('/estimate', { params });

/**
 * @param {RateMode} mode
 * @param {string | null} cursor
 * @returns {Promise<{ items: RateHistoryEntry[], nextCursor: string | null }>} Latest first.
 */
export async function listRateHistory(mode, cursor) {
  const [page, currentCards] = await Promise.all([
    apiClient.get('/rate-cards/history', { params: { mode, cursor } }),
    listRateCards(),
  ]);
  const currentCard = currentCards.find((card) => card.mode === mode);
  const items = page.items.map((card) => ({ ...card, period: getPeriod(card, currentCard) }));
  return { ...page, items };
}

function getPeriod(card, currentCard) {
  if (!currentCard || card.effectiveFrom > currentCard.effectiveFrom) return 'scheduled';
  return card.id === currentCard.id ? 'current' : 'past';
}

/**
 * @param {RateCardInput} card Replaces the card with the same `mode` and `effectiveFrom`.
 * @returns {Promise<RateCard>}
 */
export const saveRateCard = (card) => apiClient.post('/rate-cards', card);

/**
 * @param {RateCardInput} card
 * @returns {Promise<Estimate>} The price of the server's sample package. `card` is not saved.
 */
export const getSampleEstimate = (card) => apiClient.post('/rate-cards/sample-estimate', card);

/**
 * @param {string} cardId A card whose effective date has not come.
 * @returns {Promise<void>}
 */
export const deleteRateCard = (cardId) => apiClient.delete(`/rate-cards/${cardId}`);
