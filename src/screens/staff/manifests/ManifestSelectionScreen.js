import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/base/Button';
import { SearchField } from '../../../components/base/SearchField';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { Header } from '../../../components/layout/Header';
import { Row } from '../../../components/layout/Row';
import { Screen } from '../../../components/layout/Screen';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { getRouteLabel } from '../../../constants/services';
import { useAddManifestPackages, useManifest } from '../../../hooks/manifests';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { useLeaveGuard } from '../../../hooks/useLeaveGuard';
import { usePackageSelection } from '../../../hooks/usePackageSelection';
import { useSearchText } from '../../../hooks/useSearchText';
import { getErrorMessage } from '../../../services/apiError';
import { formatCount } from '../../../utils/format';
import { showErrorToast, showSuccessToast } from '../../../utils/toast';
import { RefusalGroups } from '../batch/RefusalGroups';
import { SelectAllButton } from '../packages/SelectAllButton';

const TITLE = 'Choose packages';

/** Params: `manifestId`. */
export function ManifestSelectionScreen({ route }) {
  const manifestQuery = useManifest(route.params.manifestId);
  if (manifestQuery.data) return <WaitingPackages manifest={manifestQuery.data} />;

  return (
    <Screen header={<Header back title={TITLE} />}>
      <QueryView query={manifestQuery} skeleton={<CardListSkeleton detailed />} />
    </Screen>
  );
}

function WaitingPackages({ manifest }) {
  const { origin, mode } = manifest;
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { searchText, inputProps } = useSearchText();
  const listProps = useStaffPackageList({
    queue: 'waiting_for_manifest',
    origin,
    mode,
    q: searchText,
  });
  const selection = usePackageSelection();
  const addition = useAddManifestPackages(manifest.id);
  const selectedCount = selection.selectedIds.length;
  const allowLeave = useLeaveGuard(selectedCount > 0);

  function handleResult({ updatedIds, failures }) {
    allowLeave();
    if (updatedIds.length > 0)
      showSuccessToast(`${formatCount(updatedIds.length, 'package')} added`);
    if (failures.length === 0) navigation.goBack();
  }

  function addSelectedPackages() {
    addition.mutate(
      { packageIds: selection.selectedIds },
      { onSuccess: handleResult, onError: (error) => showErrorToast(getErrorMessage(error)) },
    );
  }

  if (addition.data?.failures.length > 0) {
    return (
      <Screen
        header={<Header back title="Not added" subtitle={manifest.reference} />}
        footer={<Button title="Done" onPress={() => navigation.goBack()} />}
      >
        <RefusalGroups failures={addition.data.failures} />
      </Screen>
    );
  }

  const header = (
    <Header back title={TITLE} subtitle={manifest.reference}>
      <SearchField placeholder="Tracking, account or item" {...inputProps} />
    </Header>
  );
  const footer = (
    <Row wrap gap="sm" align="flex-start">
      <SelectAllButton selection={selection} query={listProps.query} />
      <Button
        compact
        title={selectedCount > 0 ? `Add ${formatCount(selectedCount, 'package')}` : 'Tick to add'}
        loading={addition.isPending}
        disabled={selectedCount === 0}
        disabledReason={!isOnline && 'Connect to add packages.'}
        style={styles.add}
        onPress={addSelectedPackages}
      />
    </Row>
  );

  return (
    <Screen
      scroll={false}
      header={header}
      footer={footer}
      updatedAt={listProps.query.dataUpdatedAt}
    >
      <StaffPackageList
        {...listProps}
        selection={selection}
        empty={
          <EmptyState
            illustration={searchText ? 'search' : 'done'}
            title={searchText ? 'No waiting package matches' : 'Nothing is waiting'}
            message={`Boxes received for ${getRouteLabel(manifest)} appear here until they join a manifest.`}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ add: { flexGrow: 1 } });
