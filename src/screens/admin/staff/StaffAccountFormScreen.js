import { useForm } from 'react-hook-form';
import { Card } from '../../../components/base/Card';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { TextField } from '../../../components/form/TextField';
import { STAFF_ROLE_OPTIONS } from '../../../constants/roles';
import { useCreateStaffAccount } from '../../../hooks/staffAccounts';
import { getNextKeyProps } from '../../../hooks/useFormSubmit';
import { showSuccessToast } from '../../../utils/toast';
import { EmailField } from '../../auth/EmailField';
import { NewPasswordField } from '../../auth/NewPasswordField';
import { EditorScreen } from '../EditorScreen';

export function StaffAccountFormScreen() {
  const form = useForm({ defaultValues: { fullName: '', email: '', password: '', role: 'staff' } });
  const createMutation = useCreateStaffAccount();
  const { control } = form;

  return (
    <EditorScreen
      title="New staff member"
      form={form}
      mutation={createMutation}
      saveLabel="Create account"
      onSaved={({ fullName }) =>
        showSuccessToast(`${fullName} can sign in`, 'Give them their first password.')
      }
    >
      <Card>
        <TextField
          control={control}
          name="fullName"
          label="Full name"
          hint="Customers see it on support replies."
          rules={{ required: 'Enter their full name.' }}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          {...getNextKeyProps(form, 'email')}
        />
        <EmailField control={control} autoComplete="off" {...getNextKeyProps(form, 'password')} />
        <NewPasswordField
          control={control}
          label="First password"
          hint="At least 8 characters. They can change it from the menu."
          autoComplete="off"
          returnKeyType="done"
        />
      </Card>
      <Card>
        <ChoiceField
          stacked
          control={control}
          name="role"
          label="Role"
          options={STAFF_ROLE_OPTIONS}
        />
      </Card>
    </EditorScreen>
  );
}
