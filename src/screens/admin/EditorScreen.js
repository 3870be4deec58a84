import { useNavigation } from '@react-navigation/native';
import { useFormState } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';

/**
 * The frame of an admin form: it guards unsaved changes, and goes back after a save.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {import('react-hook-form').UseFormReturn} props.form
 * @param {import('@tanstack/react-query').UseMutationResult} props.mutation
 * @param {(values: object) => unknown} [props.toVariables] Builds the mutation's argument.
 * @param {(data: any) => void} props.onSaved
 * @param {string} props.saveLabel
 * @param {string|false} [props.disabledReason]
 * @param {React.ReactNode} [props.footer] Shown above the save button.
 */
export function EditorScreen({
  title,
  subtitle,
  form,
  mutation,
  toVariables,
  onSaved,
  saveLabel,
  disabledReason,
  footer,
  children,
}) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { isDirty } = useFormState({ control: form.control });
  const allowLeave = useLeaveGuard(isDirty);
  const submitForm = useFormSubmit(form, mutation, {
    toVariables,
    onSuccess: (data) => {
      allowLeave();
      onSaved(data);
      navigation.goBack();
    },
  });

  return (
    <Screen
      header={<Header back title={title} subtitle={subtitle} />}
      footer={
        <>
          {footer}
          <Button
            title={saveLabel}
            loading={mutation.isPending}
            disabledReason={isOnline ? disabledReason : 'Connect to save.'}
            onPress={submitForm}
          />
        </>
      }
    >
      {children}
    </Screen>
  );
}
