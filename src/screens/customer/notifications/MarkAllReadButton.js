import { Button } from '../../../components/base/Button';
import { useMarkNotificationsRead } from '../../../hooks/notifications';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { getErrorMessage } from '../../../services/apiError';
import { showErrorToast } from '../../../utils/toast';

const showError = (error) => showErrorToast(getErrorMessage(error));

export function MarkAllReadButton() {
  const isOnline = useIsOnline();
  const markRead = useMarkNotificationsRead();
  return (
    <Button
      variant="soft"
      icon="checkmark-done"
      title="Mark all as read"
      loading={markRead.isPending}
      disabledReason={!isOnline && 'Connect to mark them as read.'}
      onPress={() => markRead.mutate({}, { onError: showError })}
    />
  );
}
