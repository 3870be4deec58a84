import { UserIdentity } from '../../../components/account/UserIdentity';
import { Header } from '../../../components/layout/Header';
import { AccountNumberButton } from '../home/AccountNumberButton';

/** @param {{ user: import('../../../services/schema').User }} props */
export function ProfileHeader({ user }) {
  return (
    <Header title="Profile" actions={<AccountNumberButton accountNumber={user.accountNumber} />}>
      <UserIdentity user={user} />
    </Header>
  );
}
