import { useSession } from '../../context/SessionContext';
import { useCancelDeletion } from '../../hooks/account';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatDate } from '../../utils/formatDate';
import { Button } from '../base/Button';
import { NoticeCard } from './NoticeCard';

/** The customer's pending deletion request. It renders nothing when there is none. */
export function PendingDeletionBanner() {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const cancelDeletion = useCancelDeletion();

  if (!user.deletionDueDate) return null;
  return (
    <NoticeCard
      icon="hourglass-outline"
      tone="danger"
      title="Your account will be deleted"
      message={`As you asked, we’ll erase your data by ${formatDate(user.deletionDueDate)}. You can cancel until we do.`}
    >
      <Button
        compact
        variant="soft"
        title="Cancel deletion"
        loading={cancelDeletion.isPending}
        disabledReason={!isOnline && 'Connect to cancel the deletion.'}
        onPress={() => cancelDeletion.mutate()}
      />
    </NoticeCard>
  );
}
