import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/base/Button';
import { Text } from '../../components/base/Text';
import { PasswordField } from '../../components/form/PasswordField';
import { Header } from '../../components/layout/Header';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useSignIn } from '../../hooks/auth';
import { getNextKeyProps, useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ScreenIntro } from '../../components/layout/ScreenIntro';
import { EmailField } from './EmailField';

export function SignInScreen({ navigation }) {
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: { email: '', password: '' } });
  const signIn = useSignIn();
  const submitForm = useFormSubmit(form, signIn, {
    errorHandlers: {
      invalid_credentials: ({ message }) =>
        form.setError('password', { message }, { shouldFocus: true }),
    },
  });

  return (
    <Screen
      header={<Header back title="Sign in" />}
      footer={
        <Button
          title="Sign in"
          disabledReason={!isOnline && 'Connect to sign in.'}
          loading={signIn.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenIntro title="Welcome back">Sign in to see where your packages are.</ScreenIntro>
      <EmailField control={form.control} {...getNextKeyProps(form, 'password')} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        rules={{ required: 'Enter your password.' }}
        returnKeyType="go"
        onSubmitEditing={submitForm}
      />
      <Row justify="flex-end">
        <Button
          variant="link"
          title="Forgot password?"
          onPress={() => navigation.navigate('ResetPassword', { email: form.getValues('email') })}
        />
      </Row>
      <Row wrap gap="xs" justify="center" style={styles.registerPrompt}>
        <Text color="textMuted">New to Swallowtail?</Text>
        <Button variant="link" title="Register" onPress={() => navigation.navigate('Register')} />
      </Row>
    </Screen>
  );
}

const styles = StyleSheet.create({ registerPrompt: { marginTop: 'auto' } });
