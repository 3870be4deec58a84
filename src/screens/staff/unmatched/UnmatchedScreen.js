import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { usePackages } from '../../../hooks/packages';
import { UnmatchedCard } from './UnmatchedCard';

const renderPackage = ({ item }) => <UnmatchedCard parcel={item} />;

export function UnmatchedScreen({ navigation }) {
  const packagesQuery = usePackages({ queue: 'unmatched' });

  return (
    <Screen
      scroll={false}
      header={<Header back title="Unmatched" subtitle="Boxes with no owner" />}
      updatedAt={packagesQuery.dataUpdatedAt}
    >
      <PagedList
        query={packagesQuery}
        renderItem={renderPackage}
        empty={
          <EmptyState
            illustration="done"
            title="Every package has an owner"
            message="A box with a missing or unknown account number will wait here."
            actionLabel="Done"
            onAction={() => navigation.goBack()}
          />
        }
      />
    </Screen>
  );
}
