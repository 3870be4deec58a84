/** @returns {import('../../services/schema').RateCard} */
export function buildRateCard(overrides) {
  return {
    id: 'rate-card-1',
    mode: 'air_usa',
    basis: 'per_lb',
    firstUnitJmd: 800,
    additionalUnitJmd: 500,
    minChargeJmd: 800,
    handlingJmd: 300,
    dutyRatePct: 20,
    usdToJmd: 158,
    dutyFreeLimitUsd: 100,
    effectiveFrom: '2027-01-01',
    ...overrides,
  };
}

/** @returns {import('../../services/schema').Estimate} */
export function buildEstimate(overrides) {
  return {
    freightJmd: 2300,
    handlingJmd: 300,
    dutyJmd: 4740,
    totalJmd: 7340,
    basis: 'per_lb',
    quantity: 3.2,
    billedUnits: 4,
    dutyStatus: 'charged',
    valueUsd: 150,
    dutyRatePct: 20,
    usdToJmd: 158,
    dutyFreeLimitUsd: 100,
    ...overrides,
  };
}
