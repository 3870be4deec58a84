import { View } from 'react-native';
import { createStyles } from '../../styles/createStyles';
import { joinDetails } from '../../utils/format';
import { formatTime } from '../../utils/formatDate';
import { Text } from '../base/Text';
import { GroupLabel } from '../layout/GroupLabel';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { MessageBubble } from './MessageBubble';
import { SendFailure } from './SendFailure';

function formatCaption({ sendState, fromRole, senderName, at }, isSeen) {
  if (sendState === 'sending') return 'Sending…';
  const staffName = fromRole === 'staff' && senderName.split(' ')[0];
  return joinDetails(staffName, formatTime(at), isSeen && 'Seen');
}

/** One row of `buildMessageRows`. `outbox` is the result of `useOutbox`. */
export function MessageRow({ message, isOwn, isSeen, dayHeading, outbox }) {
  const styles = useStyles();
  return (
    <View>
      {dayHeading && (
        <Row style={styles.separator}>
          <View style={styles.line} />
          <GroupLabel title={dayHeading} />
          <View style={styles.line} />
        </Row>
      )}
      <Stack gap="xs" align={isOwn ? 'flex-end' : 'flex-start'} style={styles.message}>
        <MessageBubble message={message} isOwn={isOwn} />
        {message.sendState === 'failed' ? (
          <SendFailure message={message} outbox={outbox} />
        ) : (
          <Text variant="caption" color="textMuted" style={styles.caption}>
            {formatCaption(message, isSeen)}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  separator: { paddingVertical: spacing.md },
  line: { flex: 1, height: 1, backgroundColor: colors.border },
  message: { paddingVertical: 6 },
  caption: { paddingHorizontal: spacing.xs },
}));
