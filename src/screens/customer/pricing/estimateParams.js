import { parseNumber } from '../../../utils/parseNumber';

export const isPricedByVolume = (mode) => mode === 'sea_usa';

/** Returns the names of the form fields that give the size of the cargo. */
export function getSizeNames(mode, usesDimensions) {
  if (!isPricedByVolume(mode)) return ['weightLb'];
  return usesDimensions ? ['lengthIn', 'widthIn', 'heightIn'] : ['cubicFt'];
}

/**
 * @param {import('../../../services/schema').RateMode} mode
 * @param {object} values The calculator's form values.
 * @returns {import('../../../services/rates').EstimateParams | null} Null while a size field of
 *   `mode` is blank.
 */
export function buildEstimateParams(mode, values) {
  const readNumber = (name) => parseNumber(values[name]).value;
  const sizeEntries = getSizeNames(mode, values.usesDimensions).map((name) => [
    name,
    readNumber(name),
  ]);
  if (sizeEntries.some(([, size]) => size === null)) return null;
  return {
    mode,
    ...Object.fromEntries(sizeEntries),
    valueUsd: readNumber('valueUsd') ?? undefined,
    accountType: values.accountType,
  };
}
