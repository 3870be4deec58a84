import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../../components/base/Button';
import { IconText } from '../../../components/base/IconText';
import { formatOwner } from '../../../components/customers/formatOwner';
import { FormSkeleton } from '../../../components/feedback/FormSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { PackageCard } from '../../../components/packages/PackageCard';
import { MeasurementFields } from '../../../components/warehouse/MeasurementFields';
import {
  ROUTE_OPTIONS,
  toMeasurements,
  toMeasurementValues,
} from '../../../components/warehouse/measurementValues';
import { TrackingNumberField } from '../../../components/warehouse/TrackingNumberField';
import { usePackage } from '../../../hooks/packages';
import { getNextKeyProps, useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useCorrectPackage } from '../../../hooks/warehouse';
import { showSuccessToast } from '../../../utils/toast';

const TITLE = 'Correct details';

const toPackageFields = (values) => ({
  trackingNumber: values.trackingNumber,
  ...toMeasurements(values),
});

// Sending only the changed fields preserves a colleague's concurrent correction of another field.
function buildCorrection(initialValues, values) {
  const initialFields = toPackageFields(initialValues);
  const fields = Object.entries(toPackageFields(values));
  return Object.fromEntries(fields.filter(([name, value]) => value !== initialFields[name]));
}

export function CorrectPackageScreen({ route }) {
  const packageQuery = usePackage(route.params.packageId);
  if (packageQuery.data) return <CorrectionForm parcel={packageQuery.data} />;

  return (
    <Screen header={<Header back title={TITLE} />}>
      <QueryView query={packageQuery} skeleton={<FormSkeleton />} />
    </Screen>
  );
}

function CorrectionForm({ parcel }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const [initialValues] = useState({
    trackingNumber: parcel.trackingNumber,
    ...toMeasurementValues(parcel),
  });
  const form = useForm({ defaultValues: initialValues });
  const { isDirty } = form.formState;
  const allowLeave = useLeaveGuard(isDirty);
  const correction = useCorrectPackage(parcel.id);
  const submitForm = useFormSubmit(form, correction, {
    toVariables: (values) => buildCorrection(initialValues, values),
    onSuccess: () => {
      showSuccessToast('Correction saved');
      allowLeave();
      navigation.goBack();
    },
  });
  const disabledReason =
    (!isOnline && 'Connect to save a correction.') || (!isDirty && 'Change a detail to save it.');

  return (
    <Screen
      header={<Header back title={TITLE} />}
      footer={
        <Button
          title="Save correction"
          loading={correction.isPending}
          disabledReason={disabledReason}
          onPress={submitForm}
        />
      }
    >
      <PackageCard parcel={parcel} subtitle={formatOwner(parcel)} />
      <TrackingNumberField control={form.control} {...getNextKeyProps(form, 'weightLb')} />
      <MeasurementFields
        form={form}
        isSizeRequired={parcel.cubicFt !== null}
        onSubmit={submitForm}
      />
      <ChoiceField
        control={form.control}
        name="route"
        label="Origin and mode"
        options={ROUTE_OPTIONS}
      />
      <IconText icon="information-circle-outline">
        The change is recorded under your name, and the customer’s estimate follows it.
      </IconText>
    </Screen>
  );
}
