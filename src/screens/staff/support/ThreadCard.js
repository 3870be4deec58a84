import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Avatar } from '../../../components/base/Avatar';
import { Badge } from '../../../components/base/Badge';
import { Card } from '../../../components/base/Card';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { Stack } from '../../../components/layout/Stack';
import { joinDetails } from '../../../utils/format';
import { formatRecency } from '../../../utils/formatDate';

function formatPreview({ lastMessageText, lastMessageFromRole }) {
  const text = lastMessageText.replace(/\s+/g, ' ') || 'Sent a file';
  return lastMessageFromRole === 'staff' ? `Support: ${text}` : text;
}

/** @param {{ thread: import('../../../services/schema').SupportThread }} props */
export function ThreadCard({ thread }) {
  const navigation = useNavigation();
  const { customer, unreadByStaff } = thread;
  const isUnread = unreadByStaff > 0;
  const preview = formatPreview(thread);
  const recency = formatRecency(thread.lastMessageAt);
  const unreadLabel = isUnread && `${unreadByStaff} unread`;
  return (
    <Card
      aria-label={joinDetails(
        customer.fullName,
        customer.accountNumber,
        unreadLabel,
        recency,
        preview,
      )}
      onPress={() => navigation.navigate('SupportThread', { customerId: customer.id })}
    >
      <Row align="flex-start">
        <Avatar name={customer.fullName} tone={isUnread ? 'success' : 'neutral'} />
        <Stack grow gap="none">
          <Row gap="sm" justify="space-between">
            <Text variant="label" numberOfLines={1}>
              {customer.fullName}
            </Text>
            <Text variant="caption" color="textMuted" style={styles.recency}>
              {recency}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted" numberOfLines={1}>
            {joinDetails(customer.accountNumber, customer.companyName)}
          </Text>
          <Row gap="sm" justify="space-between" style={styles.preview}>
            <Text
              variant={isUnread ? 'secondaryBold' : 'secondary'}
              color={isUnread ? 'text' : 'textMuted'}
              numberOfLines={2}
            >
              {preview}
            </Text>
            <Badge count={unreadByStaff} />
          </Row>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ recency: { flexShrink: 0 }, preview: { marginTop: 6 } });
