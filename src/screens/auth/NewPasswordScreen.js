import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { TextField } from '../../components/form/TextField';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useResetPassword } from '../../hooks/auth';
import { getNextKeyProps, useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { showSuccessToast } from '../../utils/toast';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { NewPasswordField } from './NewPasswordField';
import { ResendCodeCard } from './ResendCodeCard';

const removeSeparators = (code) => code.replace(/[\s-]/g, '');
const validateCode = (code) =>
  /^\d{6}$/.test(removeSeparators(code)) || 'Enter the six digits from the e-mail.';

export function NewPasswordScreen({ navigation, route }) {
  const { email } = route.params;
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { code: '', password: '' } });
  const allowLeave = useLeaveGuard(form.formState.isDirty);
  const resetPassword = useResetPassword();
  const submitForm = useFormSubmit(form, resetPassword, {
    toVariables: ({ code, password }) => ({ email, code: removeSeparators(code), password }),
    onSuccess: ({ isSignedIn }) => {
      showSuccessToast(
        'Password changed',
        isSignedIn ? 'You’re signed in.' : 'Sign in with it now.',
      );
      allowLeave();
      if (!isSignedIn) navigation.popTo('SignIn');
    },
  });

  return (
    <Screen
      header={<Header back title="Reset password" subtitle="Step 2 of 2" />}
      footer={
        <Button
          title="Save and sign in"
          disabledReason={!isOnline && 'Connect to save your password.'}
          loading={resetPassword.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro icon="mail-unread-outline" title="Check your e-mail">
        If <Text variant="bodyBold">{email}</Text> has an account, a code is on its way.
      </ScreenIntro>
      <TextField
        control={form.control}
        name="code"
        label="Six-digit code"
        hint="It works for 15 minutes."
        rules={{ validate: validateCode }}
        inputMode="numeric"
        autoComplete="one-time-code"
        {...getNextKeyProps(form, 'password')}
      />
      <NewPasswordField control={form.control} returnKeyType="go" onSubmitEditing={submitForm} />
      <ResendCodeCard email={email} />
    </Screen>
  );
}
