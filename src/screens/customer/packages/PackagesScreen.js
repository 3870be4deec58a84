import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { Header } from '../../../components/layout/Header';
import { HeaderButton } from '../../../components/layout/HeaderButton';
import { Screen } from '../../../components/layout/Screen';
import { ScanSearchField } from '../../../components/scanner/ScanSearchField';
import { STATUS_GROUPS } from '../../../constants/statusGroups';
import { usePrefetchStatusGroups } from '../../../hooks/packageList';
import { usePackageSummary } from '../../../hooks/packages';
import { useBreakpoints } from '../../../styles/useBreakpoints';
import { OtherMatchesBanner } from './OtherMatchesBanner';
import { PackageFilterChips } from './PackageFilterChips';
import { PackageList } from './PackageList';
import { PackageListEmptyState } from './PackageListEmptyState';
import { usePackageFilter } from './usePackageFilter';

const SEARCH_LABEL = 'Tracking number or description';

function buildTabOptions(counts) {
  return Object.values(STATUS_GROUPS).map((group) => ({
    ...group,
    count: counts?.[group.countKey],
  }));
}

export function PackagesScreen({ navigation, route }) {
  const { isNarrow } = useBreakpoints();
  const { filter, searchInputProps, updateFilter, clearFilter } = usePackageFilter(route.params);
  const { statusGroup, queue, ...criteria } = filter;
  const summaryQuery = usePackageSummary(criteria);
  const { data: summary, dataUpdatedAt } = summaryQuery;
  // The summary has no `queue` parameter, so its counts do not describe a queue.
  const counts = queue ? undefined : summary?.counts;
  const isFiltered = [queue, ...Object.values(criteria)].some(Boolean);
  const hasFilterChips = isFiltered || counts?.all !== 0;
  const showAllGroups = () => updateFilter({ statusGroup: 'all' });
  usePrefetchStatusGroups();

  const header = (
    <Header
      title="Packages"
      actions={
        <HeaderButton
          icon="add"
          label="Add pre-alert"
          onPress={() => navigation.navigate('PreAlert')}
        />
      }
    >
      <ScanSearchField
        aria-label={SEARCH_LABEL}
        placeholder={isNarrow ? 'Search packages' : SEARCH_LABEL}
        {...searchInputProps}
      />
      <SegmentedControl
        onHeader
        options={buildTabOptions(counts)}
        value={statusGroup}
        onChange={(value) => updateFilter({ statusGroup: value, queue: undefined })}
      />
    </Header>
  );

  return (
    <Screen scroll={false} header={header} updatedAt={dataUpdatedAt}>
      <PackageList
        key={statusGroup}
        summaryQuery={summaryQuery}
        filter={filter}
        toolbar={
          hasFilterChips && (
            <PackageFilterChips filter={filter} tags={summary?.tags} onChange={updateFilter} />
          )
        }
        notice={
          filter.q &&
          counts && (
            <OtherMatchesBanner counts={counts} statusGroup={statusGroup} onPress={showAllGroups} />
          )
        }
        empty={
          <PackageListEmptyState
            filter={filter}
            isFiltered={isFiltered}
            totalCount={counts?.all}
            onShowAll={showAllGroups}
            onClear={clearFilter}
          />
        }
      />
    </Screen>
  );
}
