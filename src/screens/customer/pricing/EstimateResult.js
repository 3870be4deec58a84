import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Banner } from '../../../components/base/Banner';
import { ErrorState } from '../../../components/feedback/ErrorState';
import { EstimateCard } from '../../../components/pricing/EstimateCard';

const DIM_DELAY_MS = 500;

/**
 * The calculator's answer, or the reason that there is none.
 * @param {object} props
 * @param {ReturnType<import('../../../hooks/rates').useEstimate>} props.query
 * @param {boolean} props.hasErrors Whether a field is invalid.
 * @param {string} props.prompt Shown while the size is blank.
 */
export function EstimateResult({ query, hasErrors, prompt }) {
  const { data: estimate, error, isPlaceholderData, isLoading } = query;
  // The previous estimate is dimmed only on a slow response, so that a fast one does not flicker.
  const [isResponseSlow] = useDebounce(isPlaceholderData, DIM_DELAY_MS);

  if (error?.code === 'estimate_unavailable') {
    return (
      <Banner
        tone="warning"
        title="Estimate unavailable"
        message="We haven’t published a rate for this service yet. Try another one."
      />
    );
  }
  if (error && !error.fields && !estimate) {
    return <ErrorState compact error={error} onRetry={query.refetch} />;
  }

  function getPlaceholder() {
    if (hasErrors || error) return 'Check the numbers above';
    return isLoading ? 'Calculating…' : prompt;
  }

  return (
    <View aria-busy={isPlaceholderData} style={isPlaceholderData && isResponseSlow && styles.stale}>
      <EstimateCard estimate={estimate} placeholder={getPlaceholder()} />
    </View>
  );
}

const styles = StyleSheet.create({ stale: { opacity: 0.45 } });
