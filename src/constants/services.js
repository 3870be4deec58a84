export const ORIGINS = {
  USA: { value: 'USA', label: 'USA', warehouse: 'Florida', icon: 'flag-outline' },
  CN: { value: 'CN', label: 'China', warehouse: 'China', icon: 'earth-outline' },
};

export const MODES = {
  air: { value: 'air', label: 'Air', icon: 'airplane-outline' },
  sea: { value: 'sea', label: 'Sea', icon: 'boat-outline' },
};

export const ORIGIN_OPTIONS = Object.values(ORIGINS);
export const MODE_OPTIONS = Object.values(MODES);

/** The three shipping services, keyed by the mode of their rate card. */
export const SERVICES = {
  air_usa: {
    rateMode: 'air_usa',
    warehouseId: 'usa-air',
    label: 'Florida air',
    rateLabel: 'Air USA',
    summary: 'Small and urgent. Weekly.',
    icon: MODES.air.icon,
    tone: 'info',
  },
  sea_usa: {
    rateMode: 'sea_usa',
    warehouseId: 'usa-sea',
    label: 'Florida sea',
    rateLabel: 'Sea USA',
    summary: 'Barrels and bulky cargo',
    icon: MODES.sea.icon,
    tone: 'success',
  },
  china: {
    rateMode: 'china',
    warehouseId: 'china',
    label: 'China warehouse',
    rateLabel: 'China',
    summary: 'Taobao, 1688, Alibaba',
    icon: ORIGINS.CN.icon,
    tone: 'violet',
  },
};

export const RATE_MODE_OPTIONS = Object.values(SERVICES).map((service) => ({
  value: service.rateMode,
  label: service.rateLabel,
}));

/** Returns the service that carries a package or a manifest. */
export function getService({ origin, mode }) {
  if (origin === 'CN') return SERVICES.china;
  return mode === 'sea' ? SERVICES.sea_usa : SERVICES.air_usa;
}

/** @param {'usa-air'|'usa-sea'|'china'} warehouseId */
export function getWarehouseService(warehouseId) {
  return Object.values(SERVICES).find((service) => service.warehouseId === warehouseId);
}

/** Returns "Florida air", "Florida sea", "China air" or "China sea". */
export function getRouteLabel({ origin, mode }) {
  return `${ORIGINS[origin].warehouse} ${MODES[mode].label.toLowerCase()}`;
}
