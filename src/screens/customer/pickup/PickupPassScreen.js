import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useSession } from '../../../context/SessionContext';
import { usePickupPackages } from '../../../hooks/packages';
import { BranchPackages } from './BranchPackages';
import { PassCard } from './PassCard';

// A package keeps the branch that it became ready at, so one customer can have several.
function groupByBranch(packages) {
  const groups = new Map();
  for (const parcel of packages) {
    const id = String(parcel.branchId);
    if (!groups.has(id)) groups.set(id, { id, branch: parcel.branch, packages: [] });
    groups.get(id).packages.push(parcel);
  }
  return [...groups.values()];
}

const renderGroup = ({ item }) => <BranchPackages branch={item.branch} packages={item.packages} />;

export function PickupPassScreen({ navigation }) {
  const { user } = useSession();
  const query = usePickupPackages();
  return (
    <Screen
      scroll={false}
      header={<Header back title="Pickup pass" />}
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        compactError
        query={query}
        header={<PassCard user={user} />}
        buildRows={groupByBranch}
        renderItem={renderGroup}
        skeleton={<CardListSkeleton count={2} />}
        empty={
          <ListCard>
            <ListRow
              icon="cube-outline"
              tone="warning"
              title="Nothing to collect yet"
              subtitle="We’ll tell you when a package is ready."
              onPress={() => navigation.popTo('Tabs', { screen: 'Packages' })}
            />
          </ListCard>
        }
      />
    </Screen>
  );
}
