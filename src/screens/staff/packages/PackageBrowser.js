import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { Scanner } from '../../../components/scanner/Scanner';
import { ScanSearchField } from '../../../components/scanner/ScanSearchField';
import { usePackages } from '../../../hooks/packages';
import { usePackageSelection } from '../../../hooks/usePackageSelection';
import { useSearchText } from '../../../hooks/useSearchText';
import { formatNumber } from '../../../utils/format';
import { SelectionActions } from './SelectionActions';
import { StaffPackageFilters } from './StaffPackageFilters';
import { useScanToSelect } from './useScanToSelect';

/**
 * A whole screen that searches, filters and selects packages for a batch update.
 * @param {object} props
 * @param {string} props.title
 * @param {boolean} [props.back]
 * @param {import('../../../services/packages').PackageFilter} [props.baseFilter] Always applies.
 */
export function PackageBrowser({ title, back = false, baseFilter = {} }) {
  const { searchText, inputProps } = useSearchText();
  const [filter, setFilter] = useState({});
  const [mode, setMode] = useState('browsing');
  const selection = usePackageSelection();
  const selectByBarcode = useScanToSelect(selection, baseFilter);
  const packagesQuery = usePackages({ ...filter, q: searchText, ...baseFilter });
  const isSelecting = mode !== 'browsing';
  const isFiltered = searchText !== '' || Object.values(filter).some(Boolean);

  function toggleSelecting() {
    selection.clearSelection();
    setMode(isSelecting ? 'browsing' : 'selecting');
  }

  function clearFilters() {
    setFilter({});
    inputProps.onChangeText('');
  }

  const header = (
    <Header
      back={back}
      title={isSelecting ? `${formatNumber(selection.selectedIds.length)} selected` : title}
      actions={
        <Button
          compact
          variant="onHeader"
          title={isSelecting ? 'Cancel' : 'Select'}
          onPress={toggleSelecting}
        />
      }
    >
      {mode === 'scanning' ? (
        <Scanner onScan={selectByBarcode} />
      ) : (
        <ScanSearchField placeholder="Tracking, account or item" {...inputProps} />
      )}
    </Header>
  );

  const footer = isSelecting && (
    <SelectionActions
      selection={selection}
      query={packagesQuery}
      isScanning={mode === 'scanning'}
      onToggleScanning={() => setMode(mode === 'scanning' ? 'selecting' : 'scanning')}
    />
  );

  return (
    <Screen scroll={false} header={header} footer={footer} updatedAt={packagesQuery.dataUpdatedAt}>
      <StaffPackageList
        query={packagesQuery}
        selection={isSelecting ? selection : undefined}
        header={
          <StaffPackageFilters filter={filter} baseFilter={baseFilter} onChange={setFilter} />
        }
        empty={isFiltered ? <NoMatches onClear={clearFilters} /> : <NoPackages isQueue={back} />}
      />
    </Screen>
  );
}

function NoMatches({ onClear }) {
  return (
    <EmptyState
      illustration="search"
      title="No packages match"
      message="Try the last digits of the tracking number, or fewer filters."
      actionLabel="Clear search and filters"
      onAction={onClear}
    />
  );
}

function NoPackages({ isQueue }) {
  const navigation = useNavigation();

  return isQueue ? (
    <EmptyState
      illustration="done"
      title="Nothing waiting here"
      message="No package is on this list right now."
      actionLabel="Done"
      onAction={() => navigation.goBack()}
    />
  ) : (
    <EmptyState
      title="No packages yet"
      message="Pre-alerts and received boxes will appear here."
      actionLabel="Receive a package"
      onAction={() => navigation.navigate('Receive')}
    />
  );
}
