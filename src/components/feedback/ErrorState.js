import { useIsOnline } from '../../hooks/useIsOnline';
import { NoticeCard } from '../account/NoticeCard';
import { Button } from '../base/Button';
import { EmptyState } from './EmptyState';

const ONLINE_DISPLAY = {
  title: 'We couldn’t load this',
  illustration: 'error',
  icon: 'warning-outline',
};
const OFFLINE_DISPLAY = {
  title: 'No connection',
  illustration: 'offline',
  icon: 'cloud-offline-outline',
};

/**
 * The cause of a failed read, with Try again. `error` is absent for a query paused offline.
 * `compact` makes it a card, for a screen whose other content still works.
 * @param {{ error?: Error|null, compact?: boolean, onRetry: () => void }} props
 */
export function ErrorState({ error, compact = false, onRetry }) {
  const { title, illustration, icon } = useIsOnline() ? ONLINE_DISPLAY : OFFLINE_DISPLAY;
  const message = error?.message ?? 'This will load as soon as you’re back online.';

  return compact ? (
    <NoticeCard icon={icon} tone="warning" title={title} message={message}>
      <Button compact variant="soft" title="Try again" onPress={() => onRetry()} />
    </NoticeCard>
  ) : (
    <EmptyState
      illustration={illustration}
      title={title}
      message={message}
      actionLabel="Try again"
      onAction={() => onRetry()}
    />
  );
}
