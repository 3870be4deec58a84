import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import { Button } from '../../../components/base/Button';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { useDownloadedFile } from '../../../hooks/files';
import { useIsOnline } from '../../../hooks/useIsOnline';

// Longer than a double tap, whose second tap would otherwise approve the next, unseen invoice.
const APPROVAL_DELAY_MS = 500;

/**
 * Reject and Approve. Approve is enabled only once `file` is on screen.
 * @param {object} props
 * @param {import('../../../services/files').ServerFile} props.file
 * @param {boolean} props.isPending
 * @param {() => void} props.onApprove
 * @param {() => void} props.onReject
 */
export function DecisionButtons({ file, isPending, onApprove, onReject }) {
  const isOnline = useIsOnline();
  const download = useDownloadedFile(file);
  const [canApprove] = useDebounce(download.isSuccess, APPROVAL_DELAY_MS);
  const disabledReason =
    (!isOnline && 'Connect to review invoices.') ||
    (download.isError && 'Load the invoice to approve it.');

  return (
    <>
      <Row wrap gap="sm">
        <Button
          variant="danger"
          title="Reject"
          disabled={!isOnline || isPending}
          onPress={onReject}
        />
        <Button
          icon="checkmark"
          title="Approve"
          loading={isPending}
          disabled={!isOnline || !canApprove}
          style={styles.approveButton}
          onPress={onApprove}
        />
      </Row>
      {disabledReason && (
        <Text variant="caption" color="textMuted" align="center">
          {disabledReason}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ approveButton: { flexGrow: 1 } });
