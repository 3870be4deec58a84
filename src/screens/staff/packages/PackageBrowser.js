import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { Scanner } from '../../../components/scanner/Scanner';
import { ScanSearchField } from '../../../components/scanner/ScanSearchField';
import { useBatchListener } from '../../../hooks/batches';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { useBackButton } from '../../../hooks/useBackButton';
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
 * @param {'browsing' | 'selecting' | 'scanning'} [props.initialMode]
 */
export function PackageBrowser({ title, back = false, baseFilter = {}, initialMode = 'browsing' }) {
  const { searchText, inputProps } = useSearchText();
  const [filter, setFilter] = useState({});
  const [mode, setMode] = useState(initialMode);
  const selection = usePackageSelection();
  const selectByBarcode = useScanToSelect(selection, baseFilter);
  const listProps = useStaffPackageList({ ...filter, q: searchText, ...baseFilter });
  const isSelecting = mode !== 'browsing';
  const isFiltered = searchText !== '' || Object.values(filter).some(Boolean);

  function stopSelecting() {
    selection.clearSelection();
    setMode('browsing');
  }

  // A list that opened for selecting closes at once while nothing is selected.
  useBackButton(
    isSelecting && (initialMode === 'browsing' || selection.selectedIds.length > 0),
    stopSelecting,
  );

  // A batch of other packages, sent from another screen, leaves this selection alone.
  useBatchListener(({ packageIds }) => {
    if (packageIds?.join() === selection.selectedIds.join()) stopSelecting();
  });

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
          onPress={isSelecting ? stopSelecting : () => setMode('selecting')}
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
      query={listProps.query}
      isScanning={mode === 'scanning'}
      onToggleScanning={() => setMode(mode === 'scanning' ? 'selecting' : 'scanning')}
    />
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
