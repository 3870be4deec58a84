import { useForm } from 'react-hook-form';
import { Button } from '../../components/base/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { FormSkeleton } from '../../components/feedback/FormSkeleton';
import { QueryView } from '../../components/feedback/QueryView';
import { Header } from '../../components/layout/Header';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { useRegister } from '../../hooks/auth';
import { useBranches } from '../../hooks/branches';
import { getNextKeyProps, useFormSubmit } from '../../hooks/useFormSubmit';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { AccountTypeFields } from './AccountTypeFields';
import { AddressPreview } from './AddressPreview';
import { ContactFields } from './ContactFields';
import { EmailField } from './EmailField';
import { NewPasswordField } from './NewPasswordField';
import { PickupFields } from './PickupFields';

const DEFAULT_VALUES = {
  accountType: 'individual',
  companyName: '',
  fullName: '',
  phone: '',
  email: '',
  password: '',
  parish: '',
  defaultBranchId: '',
};

function toRegistration({ companyName, ...values }) {
  return values.accountType === 'business' ? { ...values, companyName } : values;
}

export function RegisterScreen() {
  const branchesQuery = useBranches();
  const isOnline = useIsOnline();
  const form = useForm({ defaultValues: DEFAULT_VALUES });
  const register = useRegister();
  const submitForm = useFormSubmit(form, register, { toVariables: toRegistration });
  useLeaveGuard(form.formState.isDirty);
  const hasBranches = branchesQuery.data?.length > 0;

  return (
    <Screen
      header={<Header back title="Create your account" />}
      footer={
        hasBranches && (
          <Button
            title="Create account"
            disabledReason={!isOnline && 'Connect to create your account.'}
            loading={register.isPending}
            onPress={submitForm}
          />
        )
      }
    >
      <QueryView query={branchesQuery} skeleton={<FormSkeleton count={7} />}>
        {(branches) =>
          hasBranches ? (
            <RegisterFields form={form} branches={branches} />
          ) : (
            <EmptyState
              illustration="pin"
              title="Registration opens soon"
              message="We’re still setting up our first pickup branch."
              actionLabel="Check again"
              onAction={() => branchesQuery.refetch()}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

function RegisterFields({ form, branches }) {
  const { control } = form;
  return (
    <>
      <AddressPreview control={control} />
      <Section title="About you">
        <AccountTypeFields control={control} />
        <ContactFields form={form} {...getNextKeyProps(form, 'email')} />
      </Section>
      <Section title="Signing in">
        <EmailField control={control} {...getNextKeyProps(form, 'password')} />
        <NewPasswordField control={control} label="Password" returnKeyType="done" />
      </Section>
      <Section title="In Jamaica">
        <PickupFields control={control} branches={branches} />
      </Section>
    </>
  );
}
