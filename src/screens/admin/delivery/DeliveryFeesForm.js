import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Row } from '../../../components/layout/Row';
import { useSaveDeliveryFees } from '../../../hooks/deliverySettings';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { formatNumber } from '../../../utils/format';
import { parseNumber } from '../../../utils/parseNumber';
import { showSuccessToast } from '../../../utils/toast';
import { EditorScreen } from '../EditorScreen';
import { ParishFeeField } from './ParishFeeField';

// A field name cannot be the parish, because the form library reads its period as a path separator.
const getFieldName = (index) => `feeTexts.${index}`;

const toFeeText = ({ feeJmd }) => (feeJmd === null ? '' : formatNumber(feeJmd));

/** @param {{ savedFees: import('../../../services/schema').DeliveryFee[] }} props */
export function DeliveryFeesForm({ savedFees }) {
  // Changes are measured from the fees as loaded, so a save keeps another admin's newer fees.
  const [initialFees] = useState(savedFees);
  const form = useForm({
    defaultValues: { feeTexts: initialFees.map(toFeeText) },
  });
  const feeTexts = useWatch({ control: form.control, name: 'feeTexts' });
  const fees = initialFees.map(({ parish }, index) => ({
    parish,
    feeJmd: parseNumber(feeTexts[index]).value,
  }));
  const servedCount = fees.filter(({ feeJmd }) => feeJmd !== null).length;
  const { isDirty, dirtyFields } = form.formState;
  const saveMutation = useSaveDeliveryFees();

  return (
    <EditorScreen
      title="Delivery fees"
      subtitle={`Delivering to ${servedCount} of ${fees.length} parishes`}
      form={form}
      mutation={saveMutation}
      toVariables={() => fees.filter((_, index) => dirtyFields.feeTexts[index])}
      saveLabel="Save fees"
      disabledReason={!isDirty && 'Change a fee to save.'}
      onSaved={() => showSuccessToast('Delivery fees saved')}
    >
      <Banner
        title="One fee per delivery"
        message="Blank means no delivery, and 0 means free. Booked deliveries keep their fee."
      />
      <Row wrap align="flex-start">
        {fees.map((fee, index) => (
          <ParishFeeField
            key={fee.parish}
            control={form.control}
            name={getFieldName(index)}
            fee={fee}
            initialFeeJmd={initialFees[index].feeJmd}
            {...(index < fees.length - 1 && getNextKeyProps(form, getFieldName(index + 1)))}
          />
        ))}
      </Row>
    </EditorScreen>
  );
}
