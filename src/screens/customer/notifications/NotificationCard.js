import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../../components/base/Card';
import { IconTile } from '../../../components/base/IconTile';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { getStatusDisplay } from '../../../constants/packageStatus';
import { useMarkNotificationsRead } from '../../../hooks/notifications';
import { openNotification } from '../../../navigation/openNotification';
import { createStyles } from '../../../styles/createStyles';
import { joinDetails } from '../../../utils/format';
import { formatTime } from '../../../utils/formatDate';

const KIND_DISPLAYS = {
  status: { icon: 'cube-outline', tone: 'info' },
  support: { icon: 'chatbubbles-outline', tone: 'violet' },
};

/** @param {{ notification: import('../../../services/schema').Notification }} props */
export function NotificationCard({ notification }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const markRead = useMarkNotificationsRead();
  const { id, kind, status, title, body, readAt, createdAt } = notification;
  const { icon, tone } = status ? getStatusDisplay(status) : KIND_DISPLAYS[kind];
  const isUnread = readAt === null;
  const time = formatTime(createdAt);

  function handlePress() {
    if (isUnread) markRead.mutate({ ids: [id] });
    openNotification(navigation, notification);
  }

  return (
    <Card aria-label={joinDetails(isUnread && 'Unread', title, body, time)} onPress={handlePress}>
      <Row align="flex-start">
        <IconTile icon={icon} tone={tone} />
        <Stack grow gap="none">
          <Row gap="sm" align="flex-start" justify="space-between">
            <Text variant="label">{title}</Text>
            <Row gap="sm" style={styles.time}>
              <Text
                variant={isUnread ? 'captionBold' : 'caption'}
                color={isUnread ? 'primary' : 'textMuted'}
              >
                {time}
              </Text>
              {isUnread && <View style={styles.dot} />}
            </Row>
          </Row>
          <Text variant="secondary" color={isUnread ? 'text' : 'textMuted'}>
            {body}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  time: { marginTop: 3 },
  dot: { width: 8, height: 8, borderRadius: radii.round, backgroundColor: colors.primary },
}));
