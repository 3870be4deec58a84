import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { createStyles } from '../../styles/createStyles';
import { formatCount } from '../../utils/format';
import { IconButton } from '../base/IconButton';
import { Text } from '../base/Text';
import { useFileChooser } from '../files/useFileChooser';
import { Row } from '../layout/Row';
import { MessageInput } from './MessageInput';
import { PickedFileChip } from './PickedFileChip';
import { ReferenceChip } from './ReferenceChip';
import { useDraft } from './useDraft';

const MAX_TEXT_LENGTH = 4000;

function getDisabledReason(text, isOnline) {
  const excessLength = [...text.trim()].length - MAX_TEXT_LENGTH;
  if (excessLength > 0)
    return `This message is ${formatCount(excessLength, 'character')} too long.`;
  return isOnline ? null : 'Connect to send a message.';
}

/**
 * @param {object} props
 * @param {string} [props.packageId]
 * @param {() => void} [props.onClearPackage]
 * @param {(message: import('../../services/support').OutgoingMessage) => void} props.onSend
 */
export function Composer({ packageId, onClearPackage, onSend }) {
  const styles = useStyles();
  const { draft, hasContent, updateDraft, resetDraft } = useDraft(packageId);
  const disabledReason = getDisabledReason(draft.text, useIsOnline());
  const { chooseFile, chooserSheet } = useFileChooser({
    title: 'Attach a file',
    onChoose: (file) => updateDraft({ file }),
  });
  useLeaveGuard(hasContent);

  function sendDraft() {
    onSend({ ...draft, text: draft.text.trim(), at: new Date().toISOString() });
    resetDraft();
    if (packageId) onClearPackage();
  }

  return (
    <>
      {packageId && (
        <ReferenceChip
          icon="cube-outline"
          tone="success"
          title={draft.packageLabel}
          subtitle="Asking about this package"
          onRemove={onClearPackage}
        />
      )}
      {draft.file && (
        <PickedFileChip file={draft.file} onRemove={() => updateDraft({ file: null })} />
      )}
      <Row gap="sm" align="flex-end">
        <IconButton
          icon="attach"
          label="Attach a file"
          tone="neutral"
          style={styles.round}
          onPress={chooseFile}
        />
        <MessageInput value={draft.text} onChangeText={(text) => updateDraft({ text })} />
        <IconButton
          icon="arrow-up"
          label="Send"
          color="onPrimary"
          disabled={!hasContent || disabledReason !== null}
          style={[styles.round, styles.send]}
          onPress={sendDraft}
        />
      </Row>
      {disabledReason && (
        <Text variant="caption" color="textMuted" align="center">
          {disabledReason}
        </Text>
      )}
      {chooserSheet}
    </>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  round: { borderRadius: radii.round },
  send: { backgroundColor: colors.primary },
}));
