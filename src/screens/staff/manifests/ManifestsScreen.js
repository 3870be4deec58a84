import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useManifests } from '../../../hooks/manifests';
import { ManifestCard } from './ManifestCard';

const VIEW_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'all', label: 'All' },
];

export function ManifestsScreen({ navigation }) {
  const [view, setView] = useState('open');
  const manifestsQuery = useManifests({ open: view === 'open' });

  const renderManifest = ({ item }) => (
    <ManifestCard
      manifest={item}
      onPress={() => navigation.navigate('ManifestDetail', { manifestId: item.id })}
    />
  );

  return (
    <Screen
      scroll={false}
      header={
        <Header back title="Manifests">
          <SegmentedControl onHeader options={VIEW_OPTIONS} value={view} onChange={setView} />
        </Header>
      }
      footer={
        <Button
          icon="add"
          title="New manifest"
          onPress={() => navigation.navigate('ManifestForm')}
        />
      }
      updatedAt={manifestsQuery.dataUpdatedAt}
    >
      <PagedList
        query={manifestsQuery}
        renderItem={renderManifest}
        empty={
          <EmptyState
            illustration="document"
            title={view === 'open' ? 'No open manifests' : 'No manifests yet'}
            message="Create one for the next flight or sailing, then add its packages."
          />
        }
      />
    </Screen>
  );
}
