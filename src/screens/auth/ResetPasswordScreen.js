import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useRequestResetCode } from '../../hooks/auth';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { EmailField } from './EmailField';

export function ResetPasswordScreen({ navigation, route }) {
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: route.params.email } });
  const requestCode = useRequestResetCode();
  const submitForm = useFormSubmit(form, requestCode, {
    onSuccess: (_data, { email }) => navigation.navigate('NewPassword', { email: email.trim() }),
  });

  return (
    <Screen
      header={<Header back title="Reset password" subtitle="Step 1 of 2" />}
      footer={
        <Button
          title="Send code"
          disabledReason={!isOnline && 'Connect to get a code.'}
          loading={requestCode.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro icon="key-outline" title="Forgot your password?">
        Enter the e-mail you registered with, and we’ll send you a six-digit code.
      </ScreenIntro>
      <EmailField control={form.control} returnKeyType="send" onSubmitEditing={submitForm} />
    </Screen>
  );
}
