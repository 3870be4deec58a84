import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/base/Button';
import { formatOwner } from '../../../components/customers/formatOwner';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Sheet } from '../../../components/overlay/Sheet';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useConfirmDiscard } from '../../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../../utils/toast';
import { formatReason, OTHER_REASON } from '../deliveries/reasonForms';

const REASON_OPTIONS = [
  'It’s blurry or cut off',
  'It doesn’t show the total paid',
  'It’s for a different order',
  'It isn’t an invoice or receipt',
  OTHER_REASON,
].map((label) => ({ value: label, label }));

const REASON_RULES = {
  deps: 'note',
  validate: (reason, { note }) =>
    reason !== '' || note.trim() !== '' || 'Choose a reason or type one.',
};

// The server's limit of 500 characters also covers the chosen reason.
const MAX_NOTE_LENGTH = 450;
const NOTE_RULES = {
  maxLength: { value: MAX_NOTE_LENGTH, message: `Use ${MAX_NOTE_LENGTH} characters or fewer.` },
  deps: 'reason',
  validate: (note, { reason }) =>
    reason !== OTHER_REASON || note.trim() !== '' || 'Type the reason.',
};

/**
 * @param {object} props
 * @param {boolean} props.visible
 * @param {import('../../../services/schema').Package} props.parcel
 * @param {import('@tanstack/react-query').UseMutationResult} props.reviewMutation
 * @param {() => void} props.onClose
 * @param {() => void} props.onRejected Called once the sheet is gone.
 */
export function RejectionSheet({ visible, parcel, reviewMutation, onClose, onRejected }) {
  const isOnline = useIsOnline();
  const confirmDiscard = useConfirmDiscard();
  const isRejectedRef = useRef(false);
  const form = useForm({ defaultValues: { reason: '', note: '' } });
  const rejectInvoice = useFormSubmit(form, reviewMutation, {
    toVariables: (values) => ({ decision: 'rejected', reason: formatReason(values) }),
    onSuccess: () => {
      showSuccessToast('Invoice rejected', formatOwner(parcel));
      isRejectedRef.current = true;
      onClose();
    },
  });

  async function cancelRejection() {
    if (reviewMutation.isPending) return;
    if (form.getValues('note').trim() !== '' && !(await confirmDiscard())) return;
    form.reset();
    onClose();
  }

  return (
    <Sheet
      visible={visible}
      title="Reject this invoice"
      subtitle="The customer sees the reason and can upload another."
      footer={
        <Button
          variant="danger"
          title="Reject invoice"
          loading={reviewMutation.isPending}
          disabledReason={!isOnline && 'Connect to review invoices.'}
          onPress={rejectInvoice}
        />
      }
      onClose={cancelRejection}
      onDismissed={() => isRejectedRef.current && onRejected()}
    >
      <ChoiceField
        stacked
        control={form.control}
        name="reason"
        label="Reason"
        options={REASON_OPTIONS}
        rules={REASON_RULES}
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="Note"
        placeholder="Add details, or type your own reason"
        rules={NOTE_RULES}
      />
    </Sheet>
  );
}
