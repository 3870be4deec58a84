import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { getRouteLabel } from '../../../constants/services';
import { useManifest } from '../../../hooks/manifests';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { AddPackagesButton } from './AddPackagesButton';
import { DeleteManifestButton } from './DeleteManifestButton';
import { ManifestPackages } from './ManifestPackages';

/** Params: `manifestId`. */
export function ManifestDetailScreen({ navigation, route }) {
  const manifestQuery = useManifest(route.params.manifestId);
  const manifest = manifestQuery.data;
  const isNotFound = manifestQuery.error?.status === 404;

  if (!manifest || isNotFound) {
    return (
      <Screen header={<Header back title="Manifest" />}>
        {isNotFound ? (
          <EmptyState
            illustration="search"
            title="This manifest was deleted"
            message="It had no packages, so no customer is affected."
            actionLabel="Go back"
            onAction={() => navigation.goBack()}
          />
        ) : (
          <QueryView query={manifestQuery} skeleton={<CardListSkeleton detailed />} />
        )}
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
  const { isNarrow } = useBreakpoints();
  const { id: manifestId, packageCount, hasDeparted } = manifest;
  const buttonProps = { compact: isNarrow && packageCount > 0, style: styles.action };

  return (
    <Row wrap gap="sm" align="flex-start">
      {packageCount === 0 ? (
        <DeleteManifestButton manifest={manifest} />
      ) : (
        <Button
          variant={hasDeparted ? 'primary' : 'soft'}
          title="Update status"
          {...buttonProps}
          onPress={() => navigation.navigate('BatchUpdate', { manifestId })}
        />
      )}
      {!hasDeparted && <AddPackagesButton manifest={manifest} {...buttonProps} />}
    </Row>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
