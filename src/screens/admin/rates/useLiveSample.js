import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';
import { useSampleEstimate } from '../../../hooks/rates';
import { buildRateCardInput } from './rateFields';

const INPUT_DEBOUNCE_MS = 250;

function getPlaceholder({ error, isLoading }) {
  if (isLoading) return 'Calculating…';
  return error && !error.fields ? 'Estimate unavailable' : 'Complete the rates above';
}

/**
 * Prices the sample package with the form's unsaved rates, after each pause in typing.
 * @param {import('react-hook-form').Control} control
 * @returns {{ estimate?: import('../../../services/schema').Estimate, placeholder: string }}
 */
export function useLiveSample(control) {
  const [values] = useDebounce(useWatch({ control }), INPUT_DEBOUNCE_MS);
  const card = buildRateCardInput(values);
  const query = useSampleEstimate(Object.values(card).includes(null) ? null : card);
  return { estimate: query.data, placeholder: getPlaceholder(query) };
}
