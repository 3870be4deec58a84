import { StyleSheet } from 'react-native';
import { Button } from '../base/Button';
import { Text } from '../base/Text';
import { Row } from '../layout/Row';
import { Stack } from '../layout/Stack';
import { useConfirm } from '../overlay/ConfirmProvider';

/** The cause of a failed message, with Retry and Delete. */
export function SendFailure({ message, outbox }) {
  const confirm = useConfirm();

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete message',
      cancelLabel: 'Keep it',
      destructive: true,
    });
    if (isConfirmed) outbox.removeMessage(message);
  }

  return (
    <Stack gap="sm" align="flex-end" style={styles.failure}>
      <Text role="alert" variant="caption" color="danger" align="right">
        <Text variant="captionBold" color="danger">
          Not sent.
        </Text>{' '}
        {message.errorMessage}
      </Text>
      <Row wrap gap="sm" justify="flex-end">
        <Button compact variant="danger" title="Delete" onPress={confirmRemoval} />
        <Button
          compact
          variant="soft"
          icon="refresh"
          title="Retry"
          onPress={() => outbox.sendMessage(message)}
        />
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({ failure: { maxWidth: '84%' } });
