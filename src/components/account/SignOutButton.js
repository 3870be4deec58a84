import { useSession } from '../../context/SessionContext';
import { Button } from '../base/Button';
import { useConfirm } from '../overlay/ConfirmProvider';

export function SignOutButton() {
  const { signOut } = useSession();
  const confirm = useConfirm();

  async function confirmSignOut() {
    const isConfirmed = await confirm({
      title: 'Sign out?',
      message: 'Your information is removed from this phone until you sign in again.',
      confirmLabel: 'Yes, sign out',
      cancelLabel: 'Stay signed in',
    });
    if (isConfirmed) await signOut();
  }

  return (
    <Button variant="danger" icon="log-out-outline" title="Sign out" onPress={confirmSignOut} />
  );
}
