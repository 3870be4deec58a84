import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useSession } from '../../context/SessionContext';
import { useUpdateProfile } from '../../hooks/profile';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../utils/toast';
import { CustomerProfileFields } from './CustomerProfileFields';
import { getProfileValues } from './getProfileValues';
import { StaffProfileFields } from './StaffProfileFields';

export function EditProfileScreen({ navigation }) {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: getProfileValues(user) });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const updateProfile = useUpdateProfile();
  const submitForm = useFormSubmit(form, updateProfile, {
    onSuccess: () => {
      showSuccessToast('Details saved');
      allowLeave();
      navigation.goBack();
    },
  });
  const Fields = user.role === 'customer' ? CustomerProfileFields : StaffProfileFields;

  return (
    <Screen
      header={<Header back title="My details" subtitle={user.accountNumber} />}
      footer={
        <Button
          title="Save details"
          loading={updateProfile.isPending}
          disabledReason={!isOnline && 'Connect to save your details.'}
          onPress={submitForm}
        />
      }
    >
      <Fields form={form} />
    </Screen>
  );
}
