import { useWatch } from 'react-hook-form';
import { useSession } from '../../context/SessionContext';
import { EmailField } from '../auth/EmailField';
import { CurrentPasswordField } from './CurrentPasswordField';

/** The `email` field and, once it differs from the account's, `currentPassword`. */
export function EmailChangeFields({ control }) {
  const { user } = useSession();
  const email = useWatch({ control, name: 'email' });
  return (
    <>
      <EmailField control={control} returnKeyType="done" />
      {email.trim().toLowerCase() !== user.email && (
        <CurrentPasswordField
          control={control}
          hint="Needed to change the e-mail you sign in with."
          returnKeyType="done"
        />
      )}
    </>
  );
}
