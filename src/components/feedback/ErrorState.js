import { useIsOnline } from '../../hooks/useIsOnline';
import { EmptyState } from './EmptyState';

/**
 * The cause of a failed read, with Try again. `error` is absent for a query paused offline.
 * @param {{ error?: Error|null, onRetry: () => void }} props
 */
export function ErrorState({ error, onRetry }) {
  const isOnline = useIsOnline();
  return (
    <EmptyState
      illustration={isOnline ? 'error' : 'offline'}
      title={isOnline ? 'We couldn’t load this' : 'No connection'}
      message={error?.message ?? 'This will load as soon as you’re back online.'}
      actionLabel="Try again"
      onAction={() => onRetry()}
    />
  );
}
