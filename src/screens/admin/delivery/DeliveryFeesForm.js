import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { useSaveDeliveryFees } from '../../../hooks/deliverySettings';
import { getNextKeyProps, useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { formatNumber } from '../../../utils/format';
import { parseNumber } from '../../../utils/parseNumber';
import { showSuccessToast } from '../../../utils/toast';
import { ParishFeeField } from './ParishFeeField';

// A field name cannot be the parish, because the form library reads its period as a path separator.
const getFieldName = (index) => `feeTexts.${index}`;

const toFeeText = ({ feeJmd }) => (feeJmd === null ? '' : formatNumber(feeJmd));

/** @param {{ savedFees: import('../../../services/schema').DeliveryFee[] }} props */
export function DeliveryFeesForm({ savedFees }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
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

  const allowLeave = useLeaveGuard(isDirty);
  const saveMutation = useSaveDeliveryFees();
  const submitForm = useFormSubmit(form, saveMutation, {
    toVariables: () => fees.filter((_, index) => dirtyFields.feeTexts[index]),
    onSuccess: () => {
      allowLeave();
      showSuccessToast('Delivery fees saved');
      navigation.goBack();
    },
  });
  const disabledReason = isOnline
    ? !isDirty && 'Change a fee to save.'
    : 'Connect to the internet to save the fees.';

  return (
    <Screen
      header={
        <Header
          back
          title="Delivery fees"
          subtitle={`Delivering to ${servedCount} of ${fees.length} parishes`}
        />
      }
      footer={
        <Button
          title="Save fees"
          loading={saveMutation.isPending}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }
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
    </Screen>
  );
}
