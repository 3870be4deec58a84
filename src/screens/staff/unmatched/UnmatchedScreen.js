import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { UnmatchedCard } from './UnmatchedCard';

const renderPackage = ({ item }) => <UnmatchedCard parcel={item} />;

export function UnmatchedScreen({ navigation }) {
  const listProps = useStaffPackageList({ queue: 'unmatched' });

  return (
    <Screen
      scroll={false}
      header={<Header back title="Unmatched" subtitle="Boxes with no owner" />}
      updatedAt={listProps.query.dataUpdatedAt}
    >
      <PagedList
        {...listProps}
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
