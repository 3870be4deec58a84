import { SignOutButton } from '../../../components/account/SignOutButton';
import { UserIdentity } from '../../../components/account/UserIdentity';
import { Badge } from '../../../components/base/Badge';
import { Icon } from '../../../components/base/Icon';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Pill } from '../../../components/base/Pill';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { Section } from '../../../components/layout/Section';
import { STAFF_ROLES } from '../../../constants/roles';
import { useSession } from '../../../context/SessionContext';
import { useToday } from '../../../hooks/today';
import { buildMenuSections } from './buildMenuSections';

export function StaffMenuScreen({ navigation }) {
  const { user } = useSession();
  const todayQuery = useToday();
  const rolePill = <Pill tone="onHeader" label={STAFF_ROLES[user.role].label} />;

  return (
    <Screen
      header={
        <Header back title="Menu" actions={rolePill}>
          <UserIdentity user={user} />
        </Header>
      }
      updatedAt={todayQuery.dataUpdatedAt}
      onRefresh={todayQuery.refetch}
    >
      {buildMenuSections(user.role, todayQuery.data).map(({ title, rows }) => (
        <Section key={title} title={title}>
          <ListCard>
            {rows.map(({ route, count, ...rowProps }) => (
              <ListRow
                key={route}
                {...rowProps}
                trailing={
                  <Row gap="xs">
                    <Badge count={count} />
                    <Icon name="chevron-forward" size={18} color="textMuted" />
                  </Row>
                }
                onPress={() => navigation.navigate(route)}
              />
            ))}
          </ListCard>
        </Section>
      ))}
      <SignOutButton />
    </Screen>
  );
}
