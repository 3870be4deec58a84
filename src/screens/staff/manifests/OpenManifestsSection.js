import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Section } from '../../../components/layout/Section';
import { useManifests } from '../../../hooks/manifests';
import { ManifestCard } from './ManifestCard';

const MAX_MANIFEST_COUNT = 4;

/** The newest open manifests, for the Today screen. */
export function OpenManifestsSection() {
  const navigation = useNavigation();
  const manifestsQuery = useManifests({ open: true });

  function renderManifests({ pages: [{ items }] }) {
    if (items.length === 0) {
      return (
        <ListCard>
          <ListRow
            icon="add"
            tone="success"
            title="New manifest"
            subtitle="No flight or sailing is open"
            onPress={() => navigation.navigate('ManifestForm')}
          />
        </ListCard>
      );
    }
    return items
      .slice(0, MAX_MANIFEST_COUNT)
      .map((manifest) => (
        <ManifestCard
          key={manifest.id}
          manifest={manifest}
          onPress={() => navigation.navigate('ManifestDetail', { manifestId: manifest.id })}
        />
      ));
  }

  return (
    <Section
      title="Manifests"
      actionLabel="See all"
      onAction={() => navigation.navigate('Manifests')}
    >
      <QueryView compactError query={manifestsQuery} skeleton={<CardListSkeleton count={2} />}>
        {renderManifests}
      </QueryView>
    </Section>
  );
}
