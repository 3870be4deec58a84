import { CardListSkeleton } from './CardListSkeleton';
import { ErrorState } from './ErrorState';

/**
 * Renders a query's data, or else its error or its skeleton. Data outlasts a failed refetch.
 * @template Data
 * @param {object} props
 * @param {import('@tanstack/react-query').UseQueryResult<Data>} props.query
 * @param {React.ReactNode} [props.skeleton]
 * @param {boolean} [props.compactError] The ErrorState's `compact`.
 * @param {(data: Data) => React.ReactNode} props.children
 */
export function QueryView({ query, skeleton = <CardListSkeleton />, compactError, children }) {
  if (query.data !== undefined) return children(query.data);
  if (query.isError || query.isPaused)
    return <ErrorState error={query.error} compact={compactError} onRetry={query.refetch} />;
  return skeleton;
}
