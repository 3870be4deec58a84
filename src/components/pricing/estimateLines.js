import { formatJmd, formatNumber, formatUsd, formatVolume, formatWeight } from '../../utils/format';

/** @import { Estimate } from '../../services/schema' */

/** @param {Estimate} estimate */
function describeFreight({ basis, quantity, billedUnits }) {
  const formatQuantity = basis === 'per_cuft' ? formatVolume : formatWeight;
  const measured = formatQuantity(quantity);
  const billed = formatQuantity(billedUnits);
  return measured === billed ? `Billed as ${billed}` : `${measured} is billed as ${billed}`;
}

/** @param {Estimate} estimate */
function describeDuty({ dutyStatus, dutyRatePct, valueUsd, usdToJmd, dutyFreeLimitUsd }) {
  if (dutyStatus === 'not_included') return 'Duty not included without a value';
  if (dutyStatus === 'duty_free') return `Duty-free up to ${formatUsd(dutyFreeLimitUsd)}`;
  return `${formatNumber(dutyRatePct)}% of ${formatUsd(valueUsd)} at ${formatJmd(usdToJmd)}`;
}

/**
 * @param {Estimate | null | undefined} estimate
 * @param {ReturnType<import('../../styles/theme').useTheme>} theme
 * @returns {{ label: string, color: string, amountJmd?: number, hint?: string }[]} `amountJmd` is
 *   absent where it is unknown.
 */
export function buildEstimateLines(estimate, { colors, tones }) {
  return [
    {
      label: 'Freight',
      color: tones.success.solid,
      amountJmd: estimate?.freightJmd,
      hint: estimate && describeFreight(estimate),
    },
    { label: 'Handling', color: tones.info.solid, amountJmd: estimate?.handlingJmd },
    {
      label: 'Estimated duty',
      color: colors.accent,
      amountJmd: estimate?.dutyStatus === 'not_included' ? undefined : estimate?.dutyJmd,
      hint: estimate && describeDuty(estimate),
    },
  ];
}
