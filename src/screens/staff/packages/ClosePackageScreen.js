import { useForm } from 'react-hook-form';
import { Banner } from '../../../components/base/Banner';
import { Button } from '../../../components/base/Button';
import { Chip } from '../../../components/base/Chip';
import { formatOwner } from '../../../components/customers/formatOwner';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { useConfirm } from '../../../components/overlay/ConfirmProvider';
import { PackageCard } from '../../../components/packages/PackageCard';
import { usePackage } from '../../../hooks/packages';
import { useFormSubmit } from '../../../hooks/useFormSubmit';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { useClosePackage } from '../../../hooks/warehouse';
import { showSuccessToast } from '../../../utils/toast';

const COMMON_NOTES = ['Lost in transit', 'Returned to the sender', 'Seized by customs'];

const CLOSE_QUESTION = {
  title: 'Close this package?',
  message: 'Its status can never change again.',
  confirmLabel: 'Close it',
  destructive: true,
};

export function ClosePackageScreen({ navigation, route }) {
  const { packageId } = route.params;
  const { data: parcel } = usePackage(packageId);
  const isOnline = useIsOnline();
  const confirm = useConfirm();
  const form = useForm({ defaultValues: { note: '' } });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const closing = useClosePackage(packageId);
  const submitForm = useFormSubmit(form, closing, {
    onSuccess: () => {
      showSuccessToast('Package closed');
      allowLeave();
      navigation.goBack();
    },
  });

  async function confirmAndSubmit() {
    const isValid = await form.trigger('note', { shouldFocus: true });
    if (isValid && (await confirm(CLOSE_QUESTION))) submitForm();
  }

  return (
    <Screen
      header={<Header back title="Close package" />}
      footer={
        <Button
          variant="danger"
          title="Close package"
          loading={closing.isPending}
          disabledReason={!isOnline && 'Connect to close this package.'}
          onPress={confirmAndSubmit}
        />
      }
    >
      {parcel && <PackageCard parcel={parcel} subtitle={formatOwner(parcel)} />}
      <Banner
        tone="warning"
        title="This ends its journey"
        message="Close a package only when it will never be delivered."
      />
      <TextField
        multiline
        control={form.control}
        name="note"
        label="What happened"
        placeholder="Type it, or choose a reason below"
        hint="The customer sees this note."
        rules={{ required: 'Say what happened to the package.' }}
      />
      {!form.formState.isDirty && (
        <Row wrap gap="xs">
          {COMMON_NOTES.map((note) => (
            <Chip
              key={note}
              label={note}
              onPress={() =>
                form.setValue('note', note, { shouldDirty: true, shouldValidate: true })
              }
            />
          ))}
        </Row>
      )}
    </Screen>
  );
}
