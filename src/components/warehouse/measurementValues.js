import { getRouteLabel, MODES, ORIGINS } from '../../constants/services';
import { parseNumber } from '../../utils/parseNumber';

export const DIMENSION_LABELS = { lengthIn: 'Length', widthIn: 'Width', heightIn: 'Height' };
export const DIMENSION_NAMES = Object.keys(DIMENSION_LABELS);

// The longest valid measurement is `99,999.99`, and tracking numbers are longer.
const MAX_MEASUREMENT_LENGTH = 9;

const getRouteValue = ({ origin, mode }) => `${origin}-${mode}`;

/** Every pair of origin and mode. A form's `route` is the `value` of one of them. */
export const ROUTE_OPTIONS = Object.keys(ORIGINS)
  .flatMap((origin) => Object.keys(MODES).map((mode) => ({ origin, mode })))
  .map((route) => ({
    ...route,
    value: getRouteValue(route),
    label: getRouteLabel(route),
    icon: MODES[route.mode].icon,
  }));

export function findRouteOption(value) {
  return ROUTE_OPTIONS.find((option) => option.value === value);
}

/** Refuses the digits that a hardware scanner appends to the focused field, as in `3.2986578788855`. */
export function validateNotBarcode(text) {
  return (
    text.trim().length <= MAX_MEASUREMENT_LENGTH ||
    'That looks like a barcode. Type the measurement again.'
  );
}

/** Converts the values of MeasurementFields and `route` to the API's fields. Blank ones are omitted. */
export function toMeasurements(values) {
  const { origin, mode } = findRouteOption(values.route);
  const numbers = ['weightLb', ...DIMENSION_NAMES]
    .map((name) => [name, parseNumber(values[name]).value])
    .filter(([, value]) => value !== null);
  return { ...Object.fromEntries(numbers), origin, mode };
}

/** The inverse of `toMeasurements`. */
export function toMeasurementValues(parcel) {
  const texts = ['weightLb', ...DIMENSION_NAMES].map((name) => [name, String(parcel[name] ?? '')]);
  return { ...Object.fromEntries(texts), route: getRouteValue(parcel) };
}
