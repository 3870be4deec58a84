import { Banner } from '../../../components/base/Banner';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { PACKAGE_STATUSES } from '../../../constants/packageStatus';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { formatCount, formatNumber, joinDetails } from '../../../utils/format';

/** @import { StatusOptions } from '../../../services/schema' */

function describeOption({ eligibleCount, invoiceHoldCount }, packageCount) {
  if (packageCount === 1) return invoiceHoldCount > 0 ? 'Needs an approved invoice' : '';
  return joinDetails(
    `${formatNumber(eligibleCount)} of ${formatNumber(packageCount)} will move`,
    invoiceHoldCount > 0 && `${formatCount(invoiceHoldCount, 'needs', 'need')} an approved invoice`,
  );
}

function toChoice(option, packageCount) {
  const { label, icon } = PACKAGE_STATUSES[option.status];
  return { value: option.status, label, icon, description: describeOption(option, packageCount) };
}

/**
 * @param {object} props
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {StatusOptions} props.statusOptions
 * @param {StatusOptions['options'][number]} [props.selectedOption]
 */
export function BatchFields({
  form,
  statusOptions: { options, packageCount },
  selectedOption = {},
}) {
  const { control } = form;
  const { invoiceHoldCount, requiresNote, requiresRecipientName } = selectedOption;

  return (
    <>
      <ChoiceField
        stacked
        control={control}
        name="status"
        label="New status"
        options={options.map((option) => toChoice(option, packageCount))}
      />
      {invoiceHoldCount > 0 && (
        <Banner
          tone="warning"
          title={`${formatCount(invoiceHoldCount, 'package')} will be refused`}
          message="A package can’t leave customs until its invoice is approved."
        />
      )}
      {requiresRecipientName && (
        <TextField
          control={control}
          name="recipientName"
          label="Received by"
          placeholder="Full name"
          autoCapitalize="words"
          autoComplete="off"
          maxLength={100}
          rules={{ validate: (text) => text.trim() !== '' || 'Enter the name of the person.' }}
          {...getNextKeyProps(form, 'note')}
        />
      )}
      <TextField
        multiline
        control={control}
        name="note"
        label={requiresNote ? 'Note' : 'Note (optional)'}
        placeholder="What happened, or what happens next"
        hint="The customer sees this note."
        rules={{
          maxLength: { value: 1000, message: 'Use 1,000 characters or fewer.' },
          validate: (text) =>
            !requiresNote || text.trim() !== '' || 'Say why it goes back to an earlier status.',
        }}
      />
      <TextField
        control={control}
        name="location"
        label="Location (optional)"
        placeholder="For example: Kingston"
        hint="Leave it blank to use the usual location of this status."
        autoCapitalize="words"
        autoComplete="off"
        maxLength={100}
        returnKeyType="done"
      />
    </>
  );
}
