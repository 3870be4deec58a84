import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useDelivery, useDeliveryAction } from '../../../hooks/deliveries';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatCount, joinDetails } from '../../../utils/format';
import { showSuccessToast } from '../../../utils/toast';
import { formatReason, OTHER_REASON, REASON_FORMS } from './reasonForms';

// The server's limit of 500 characters also covers the chosen reason.
const MAX_NOTE_LENGTH = 450;

const NOTE_RULES = {
  maxLength: { value: MAX_NOTE_LENGTH, message: `Use ${MAX_NOTE_LENGTH} characters or fewer.` },
  validate: (note, { reason }) =>
    reason !== OTHER_REASON || note.trim() !== '' || 'Say what happened.',
};

/** Params: `deliveryRequestId`, and `action`, which is `fail` or `cancel`. */
export function DeliveryReasonScreen({ navigation, route }) {
  const { deliveryRequestId, action } = route.params;
  const wording = REASON_FORMS[action];
  const query = useDelivery(deliveryRequestId);
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { reason: '', note: '' } });
  const allowLeave = useLeaveGuard(Boolean(form.formState.dirtyFields.note));
  const actionMutation = useDeliveryAction(deliveryRequestId);
  const submitForm = useFormSubmit(form, actionMutation, {
    toVariables: (values) => ({ action, reason: formatReason(values) }),
    onSuccess: ({ customer }) => {
      allowLeave();
      showSuccessToast(wording.toastTitle, customer.fullName);
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<Header back title={wording.title} />}
      footer={
        query.data && (
          <Button
            variant="danger"
            title={wording.submitLabel}
            loading={actionMutation.isPending}
            disabledReason={!isOnline && 'Connect to update this delivery.'}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryView query={query} skeleton={<FormSkeleton />}>
        {(delivery) => (
          <>
            <Banner
              tone="warning"
              title={joinDetails(
                delivery.customer.fullName,
                formatCount(delivery.packages.length, 'package'),
              )}
              message={wording.consequence}
            />
            <ChoiceField
              stacked
              control={form.control}
              name="reason"
              label={wording.question}
              options={wording.options}
              rules={{ required: 'Choose a reason.', deps: 'note' }}
            />
            <TextField
              multiline
              control={form.control}
              name="note"
              label="Note"
              placeholder="Add any details"
              hint="The customer sees the reason and this note."
              rules={NOTE_RULES}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
