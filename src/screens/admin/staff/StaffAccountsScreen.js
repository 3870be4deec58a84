import { Button } from '../../../components/base/Button';
import { ListCard } from '../../../components/base/ListCard';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { STAFF_ROLES } from '../../../constants/roles';
import { useStaffAccounts } from '../../../hooks/staffAccounts';
import { StaffAccountRow } from './StaffAccountRow';

function groupAccounts(accounts) {
  const listActive = (role) =>
    accounts.filter((account) => account.active && account.role === role);
  return [
    { title: 'Admins', tone: STAFF_ROLES.admin.tone, members: listActive('admin') },
    { title: 'Staff', tone: STAFF_ROLES.staff.tone, members: listActive('staff') },
    { title: 'Deactivated', tone: 'neutral', members: accounts.filter(({ active }) => !active) },
  ].filter(({ members }) => members.length > 0);
}

export function StaffAccountsScreen({ navigation }) {
  const query = useStaffAccounts();
  return (
    <Screen
      header={<Header back title="Staff accounts" subtitle="Who can sign in, and their role" />}
      footer={
        <Button
          icon="person-add-outline"
          title="Add a staff member"
          onPress={() => navigation.navigate('StaffAccountForm')}
        />
      }
      updatedAt={query.dataUpdatedAt}
      onRefresh={query.refetch}
    >
      <QueryView query={query}>
        {(accounts) =>
          groupAccounts(accounts).map(({ title, tone, members }) => (
            <Section key={title} title={title}>
              <ListCard>
                {members.map((account) => (
                  <StaffAccountRow key={account.id} account={account} tone={tone} />
                ))}
              </ListCard>
            </Section>
          ))
        }
      </QueryView>
    </Screen>
  );
}
