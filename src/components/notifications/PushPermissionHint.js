import { usePlatform } from '../../context/PlatformContext';
import { usePushPermissionStatus, useRequestPushPermission } from '../../hooks/push';
import { NoticeCard } from '../account/NoticeCard';
import { Button } from '../base/Button';

/** Explains why the app sends notifications before asking. It renders nothing once granted. */
export function PushPermissionHint() {
  const { openSettings } = usePlatform();
  const status = usePushPermissionStatus();
  const requestPermission = useRequestPushPermission();

  if (status === 'undetermined') {
    return (
      <NoticeCard
        icon="notifications-outline"
        tone="info"
        title="Know the moment it lands"
        message="We’ll tell you when a package arrives, needs an invoice or is ready to collect."
      >
        <Button
          compact
          variant="soft"
          title="Turn on notifications"
          loading={requestPermission.isPending}
          onPress={() => requestPermission.mutate()}
        />
      </NoticeCard>
    );
  }
  if (status === 'denied') {
    return (
      <NoticeCard
        icon="notifications-off-outline"
        tone="neutral"
        title="Notifications are off"
        message="Allow them in your phone’s settings to hear when a package arrives or is ready."
      >
        <Button compact variant="soft" title="Open settings" onPress={() => openSettings()} />
      </NoticeCard>
    );
  }
  return null;
}
