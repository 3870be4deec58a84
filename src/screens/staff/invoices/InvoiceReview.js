import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { formatOwner } from '../../../components/customers/formatOwner';
import { NumberField } from '../../../components/form/NumberField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useReviewInvoice } from '../../../hooks/invoiceReviews';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useConfirmDiscard, useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { parseNumber } from '../../../utils/parseNumber';
import { showSuccessToast } from '../../../utils/toast';
import { DecisionButtons } from './DecisionButtons';
import { InvoiceFile } from './InvoiceFile';
import { InvoicePackageCard } from './InvoicePackageCard';
import { LabelComparison } from './LabelComparison';
import { RejectionSheet } from './RejectionSheet';
import { useReviewConflict } from './useReviewConflict';

/** @import { Package } from '../../../services/schema' */

const MAX_DECLARED_VALUE_USD = 10_000_000;

/**
 * A whole screen that approves or rejects one invoice. Key it by the invoice's id.
 * @param {object} props
 * @param {Package} props.parcel A snapshot, whose invoice is the one shown and reviewed.
 * @param {string} props.subtitle
 * @param {(parcel: Package) => void} props.onReplace Shows the upload that replaced this invoice.
 * @param {() => void} props.onFinished
 * @param {() => void} [props.onSkip]
 */
export function InvoiceReview({ parcel, subtitle, onReplace, onFinished, onSkip }) {
  const { id: invoiceId, fileUrl, mimeType } = parcel.invoice;
  const file = { title: 'Invoice', fileUrl, mimeType };
  const confirmDiscard = useConfirmDiscard();
  const [isRejecting, setIsRejecting] = useState(false);
  const form = useForm({
    defaultValues: { declaredValueUsd: parcel.declaredValueUsd?.toFixed(2) ?? '' },
  });
  const { isDirty } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);
  const reviewMutation = useReviewInvoice(invoiceId);
  const conflict = useReviewConflict(parcel, reviewMutation);

  function finishReview() {
    allowLeave();
    onFinished();
  }

  const approveInvoice = useFormSubmit(form, reviewMutation, {
    toVariables: ({ declaredValueUsd }) => ({
      decision: 'approved',
      declaredValueUsd: parseNumber(declaredValueUsd).value,
    }),
    onSuccess: () => {
      showSuccessToast('Invoice approved', formatOwner(parcel));
      finishReview();
    },
  });

  async function skipInvoice() {
    if (!isDirty || (await confirmDiscard())) onSkip();
  }

  const skipButton = onSkip && (
    <Button
      compact
      variant="onHeader"
      title="Skip"
      disabled={reviewMutation.isPending}
      onPress={skipInvoice}
    />
  );
  const footer = conflict ? (
    <>
      <Banner tone="warning" message={conflict.message} />
      {conflict.replacement ? (
        <Button title="Show the new invoice" onPress={() => onReplace(conflict.replacement)} />
      ) : (
        <Button title="Continue" onPress={finishReview} />
      )}
    </>
  ) : (
    <DecisionButtons
      file={file}
      isPending={reviewMutation.isPending}
      onApprove={approveInvoice}
      onReject={() => setIsRejecting(true)}
    />
  );

  return (
    <Screen
      header={<Header back title="Invoice review" subtitle={subtitle} actions={skipButton} />}
      footer={footer}
    >
      {parcel.matchedByPreAlert && <LabelComparison parcel={parcel} />}
      <InvoiceFile file={file} />
      <NumberField
        control={form.control}
        name="declaredValueUsd"
        label="Declared value"
        prefix="US$"
        hint="Correct it if the invoice differs. Approval locks it."
        max={MAX_DECLARED_VALUE_USD}
        returnKeyType="done"
        rules={{ required: 'Enter the total on the invoice.' }}
      />
      <InvoicePackageCard parcel={parcel} />
      <RejectionSheet
        visible={isRejecting && !conflict}
        parcel={parcel}
        reviewMutation={reviewMutation}
        onClose={() => setIsRejecting(false)}
        onRejected={finishReview}
      />
    </Screen>
  );
}
