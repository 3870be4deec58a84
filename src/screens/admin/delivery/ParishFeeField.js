import { useWindowDimensions } from 'react-native';
import { NumberField } from '../../../components/form/NumberField';
import { formatJmd, joinDetails } from '../../../utils/format';
import { parseNumber } from '../../../utils/parseNumber';

const MAX_FEE_JMD = 1_000_000;
const MIN_FIELD_WIDTH = 150;

const RULES = {
  validate: (text) => Number.isInteger(parseNumber(text).value ?? 0) || 'Enter whole dollars.',
};

function describeFee(feeJmd, initialFeeJmd) {
  const previousFee = initialFeeJmd === null ? 'no delivery' : formatJmd(initialFeeJmd);
  return joinDetails(
    feeJmd === 0 && 'Free delivery',
    feeJmd !== initialFeeJmd && `Was ${previousFee}`,
  );
}

/** The fee of one parish. `fee` holds the typed amount, and other props go to the NumberField. */
export function ParishFeeField({ fee, initialFeeJmd, ...fieldProps }) {
  const { fontScale } = useWindowDimensions();
  return (
    <NumberField
      allowZero
      label={fee.parish}
      prefix="J$"
      placeholder="No delivery"
      hint={describeFee(fee.feeJmd, initialFeeJmd)}
      inputMode="numeric"
      max={MAX_FEE_JMD}
      rules={RULES}
      style={{ flexGrow: 1, flexShrink: 1, flexBasis: MIN_FIELD_WIDTH * fontScale }}
      {...fieldProps}
    />
  );
}
