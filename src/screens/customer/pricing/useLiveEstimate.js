import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebouncedCallback } from 'use-debounce';
import { useEstimate } from '../../../hooks/rates';
import { buildEstimateParams } from './estimateParams';

const INPUT_DEBOUNCE_MS = 250;

/**
 * Validates `form` and requests its estimate after each pause in typing.
 * @param {import('react-hook-form').UseFormReturn} form
 * @param {import('../../../services/schema').RateMode} mode
 */
export function useLiveEstimate(form, mode) {
  const values = useWatch({ control: form.control });
  const [params, setParams] = useState(null);

  const updateParams = useDebouncedCallback(async (latestMode, latestValues) => {
    const isValid = await form.trigger();
    setParams(isValid ? buildEstimateParams(latestMode, latestValues) : null);
  }, INPUT_DEBOUNCE_MS);

  useEffect(() => {
    updateParams(mode, values);
  }, [mode, updateParams, values]);

  return useEstimate(params);
}
