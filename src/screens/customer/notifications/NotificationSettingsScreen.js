import { IconText } from '../../../components/base/IconText';
import { ListCard } from '../../../components/base/ListCard';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { PushPermissionHint } from '../../../components/notifications/PushPermissionHint';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { ScreenIntro } from '../../../components/layout/ScreenIntro';
import { PushSettingRow } from './PushSettingRow';

export function NotificationSettingsScreen() {
  const isOnline = useIsOnline();
  return (
    <Screen header={<Header back title="Notification settings" />}>
      <ScreenIntro icon="notifications-outline" title="Stay in the know">
        Choose what we announce on your phone.
      </ScreenIntro>
      <PushPermissionHint />
      <ListCard>
        <PushSettingRow
          name="statusPushEnabled"
          title="Package updates"
          subtitle="From arrival to delivery"
          icon="cube-outline"
          tone="success"
          disabled={!isOnline}
        />
        <PushSettingRow
          name="supportPushEnabled"
          title="Support replies"
          subtitle="When our team answers you"
          icon="chatbubbles-outline"
          tone="violet"
          disabled={!isOnline}
        />
      </ListCard>
      {!isOnline && (
        <IconText icon="cloud-offline-outline">Connect to change these settings.</IconText>
      )}
      <IconText icon="information-circle-outline">
        Whatever you choose, every update is listed under the bell on Home.
      </IconText>
    </Screen>
  );
}
