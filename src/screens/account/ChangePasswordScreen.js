import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useChangePassword } from '../../hooks/account';
import { getNextKeyProps, useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../utils/toast';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { NewPasswordField } from '../auth/NewPasswordField';
import { CurrentPasswordField } from './CurrentPasswordField';

export function ChangePasswordScreen({ navigation }) {
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const changePassword = useChangePassword();
  const submitForm = useFormSubmit(form, changePassword, {
    onSuccess: () => {
      showSuccessToast('Password changed', 'Your other devices are signed out.');
      allowLeave();
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<Header back title="Change password" />}
      footer={
        <Button
          title="Save password"
          loading={changePassword.isPending}
          disabledReason={!isOnline && 'Connect to change your password.'}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro icon="key-outline" title="Set a new password">
        You’ll stay signed in on this phone, and be signed out everywhere else.
      </ScreenIntro>
      <CurrentPasswordField control={form.control} {...getNextKeyProps(form, 'newPassword')} />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
    </Screen>
  );
}
