import { parseNumber } from '../../../utils/parseNumber';

const JMD_AMOUNT = { prefix: 'J$', max: 10_000_000, allowZero: true };

/** The NumberField props of a rate card's amounts, grouped and in screen order. */
export function listRateFields(mode) {
  const unit = mode === 'sea_usa' ? 'cu ft' : 'lb';
  return {
    freightFields: [
      { name: 'firstUnitJmd', label: `First ${unit}`, ...JMD_AMOUNT },
      { name: 'additionalUnitJmd', label: `Each extra ${unit}`, ...JMD_AMOUNT },
      { name: 'minChargeJmd', label: 'Minimum freight', ...JMD_AMOUNT },
      { name: 'handlingJmd', label: 'Handling', ...JMD_AMOUNT },
    ],
    dutyFields: [
      { name: 'dutyRatePct', label: 'Duty rate', suffix: '%', max: 1000, allowZero: true },
      { name: 'usdToJmd', label: 'US$1 equals', prefix: 'J$', max: 10_000 },
      {
        name: 'dutyFreeLimitUsd',
        label: 'Duty-free limit',
        hint: 'Individuals pay no duty on a value up to this. Enter 0 for no allowance.',
        prefix: 'US$',
        max: 100_000,
        allowZero: true,
      },
    ],
  };
}

function mapAmounts(mode, getValue) {
  const fields = Object.values(listRateFields(mode)).flat();
  return Object.fromEntries(fields.map(({ name }) => [name, getValue(name)]));
}

/** The form's values for `card`, whose amounts may be absent. They are not rounded for display. */
export function buildRateValues({ mode, effectiveFrom = '', ...card }) {
  const amounts = { dutyFreeLimitUsd: 0, ...card };
  return { mode, effectiveFrom, ...mapAmounts(mode, (name) => String(amounts[name] ?? '')) };
}

/** @returns {import('../../../services/schema').RateCardInput} A blank or invalid amount is null. */
export function buildRateCardInput(values) {
  return { ...values, ...mapAmounts(values.mode, (name) => parseNumber(values[name]).value) };
}
