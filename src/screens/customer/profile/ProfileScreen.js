import { PendingDeletionBanner } from '../../../components/account/PendingDeletionBanner';
import { SignOutButton } from '../../../components/account/SignOutButton';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { useSession } from '../../../context/SessionContext';
import { useBranches } from '../../../hooks/branches';
import { buildProfileSections } from './buildProfileSections';
import { ProfileHeader } from './ProfileHeader';

export function ProfileScreen({ navigation }) {
  const { user } = useSession();
  const branch = useBranches().data?.find(({ id }) => id === user.defaultBranchId);
  return (
    <Screen header={<ProfileHeader user={user} />}>
      <PendingDeletionBanner />
      {buildProfileSections(user, branch).map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows.map(({ route, ...rowProps }) => (
              <ListRow key={route} {...rowProps} onPress={() => navigation.navigate(route)} />
            ))}
          </ListCard>
        </Section>
      ))}
      <SignOutButton />
    </Screen>
  );
}
