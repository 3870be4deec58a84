import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useManifests } from '../../../hooks/manifests';
import { ManifestCard } from '../manifests/ManifestCard';

const omitEmptyManifests = (manifests) => manifests.filter(({ packageCount }) => packageCount > 0);

/** A whole screen that starts a batch from scanned packages, a list, or an open manifest. */
export function SelectionChooser() {
  const navigation = useNavigation();
  const manifestsQuery = useManifests({ open: true });

  const openPackageList = (initialMode) =>
    navigation.navigate('StaffPackageList', { title: 'Packages', initialMode });
  const renderManifest = ({ item }) => (
    <ManifestCard
      manifest={item}
      onPress={() => navigation.push('BatchUpdate', { manifestId: item.id })}
    />
  );

  return (
    <Screen
      scroll={false}
      header={<Header back title="Batch update" subtitle="Choose what to move" />}
      updatedAt={manifestsQuery.dataUpdatedAt}
    >
      <PagedList
        query={manifestsQuery}
        buildRows={omitEmptyManifests}
        renderItem={renderManifest}
        header={
          <>
            <GroupLabel title="Some packages" />
            <ListCard>
              <ListRow
                icon="barcode-outline"
                tone="success"
                title="Scan boxes"
                subtitle="Each scan selects a package"
                onPress={() => openPackageList('scanning')}
              />
              <ListRow
                icon="checkbox-outline"
                tone="info"
                title="Choose from a list"
                subtitle="Search, filter and tick"
                onPress={() => openPackageList('selecting')}
              />
            </ListCard>
            <GroupLabel title="A whole manifest" />
          </>
        }
        empty={
          <EmptyState
            illustration="document"
            title="No open manifest has packages"
            message="Put a flight or a sailing on a manifest to move it all at once."
            actionLabel="Go to manifests"
            onAction={() => navigation.navigate('Manifests')}
          />
        }
      />
    </Screen>
  );
}
