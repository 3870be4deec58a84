import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { getRouteLabel } from '../../../constants/services';
import { useManifest } from '../../../hooks/manifests';
import { AddPackagesButton } from './AddPackagesButton';
import { DeleteManifestButton } from './DeleteManifestButton';
import { ManifestPackages } from './ManifestPackages';

/** Params: `manifestId`. */
export function ManifestDetailScreen({ route }) {
  const manifestQuery = useManifest(route.params.manifestId);
  const manifest = manifestQuery.data;

  if (!manifest) {
    return (
      <Screen header={<Header back title="Manifest" />}>
        <QueryView query={manifestQuery} skeleton={<CardListSkeleton detailed />} />
      </Screen>
    );
  }

  return (
    <Screen
      scroll={false}
      header={<ManifestHeader manifest={manifest} />}
      footer={<ManifestActions manifest={manifest} />}
      updatedAt={manifestQuery.dataUpdatedAt}
    >
      <ManifestPackages manifest={manifest} onRefresh={manifestQuery.refetch} />
    </Screen>
  );
}

function ManifestHeader({ manifest }) {
  const navigation = useNavigation();
  return (
    <Header
      back
      title={manifest.reference}
      subtitle={`${getRouteLabel(manifest)} manifest`}
      actions={
        <HeaderButton
          icon="create-outline"
          label="Edit manifest"
          onPress={() => navigation.navigate('ManifestForm', { manifestId: manifest.id })}
        />
      }
    />
  );
}

function ManifestActions({ manifest }) {
  const navigation = useNavigation();
  const { id: manifestId, packageCount, hasDeparted } = manifest;

  return (
    <Row wrap gap="sm" align="flex-start">
      {packageCount === 0 ? (
        <DeleteManifestButton manifest={manifest} />
      ) : (
        <Button
          variant={hasDeparted ? 'primary' : 'soft'}
          title="Update status"
          style={styles.action}
          onPress={() => navigation.navigate('BatchUpdate', { manifestId })}
        />
      )}
      {!hasDeparted && <AddPackagesButton manifest={manifest} style={styles.action} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
