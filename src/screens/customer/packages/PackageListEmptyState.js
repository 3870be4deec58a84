import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { STATUS_GROUPS } from '../../../constants/statusGroups';
import { formatCount } from '../../../utils/format';

// Fewer digits suggest a description, such as "iPhone 15".
const TRACKING_NUMBER_PATTERN = /(\d\D*){4}/;

const EMPTY_GROUP_STATES = {
  in_transit: {
    title: 'Nothing on the way',
    message: 'Your next order shows here once you pre-alert it or we receive it.',
  },
  ready: {
    illustration: 'van',
    title: 'Nothing to collect yet',
    message: 'We’ll tell you as soon as a package clears customs.',
  },
  delivered: {
    illustration: 'done',
    title: 'Nothing delivered yet',
    message: 'Packages you’ve collected or had delivered stay here.',
  },
};

/**
 * Explains why the list has no rows.
 * @param {object} props
 * @param {import('../../../services/packages').PackageFilter} props.filter
 * @param {boolean} props.isFiltered Whether `filter` has more than a status group.
 * @param {number} [props.totalCount] The matches in all status groups.
 * @param {() => void} props.onShowAll
 * @param {() => void} props.onClear
 */
export function PackageListEmptyState({ filter, isFiltered, totalCount, onShowAll, onClear }) {
  const { statusGroup, q: searchText } = filter;
  const hasOtherMatches = statusGroup !== 'all' && totalCount > 0;

  if (hasOtherMatches && isFiltered) {
    return (
      <EmptyState
        illustration="search"
        title={`No matches under ${STATUS_GROUPS[statusGroup].label}`}
        message={`We found ${formatCount(totalCount, 'package')} under other tabs.`}
        actionLabel={`Show ${formatCount(totalCount, 'match', 'matches')}`}
        onAction={onShowAll}
      />
    );
  }
  if (hasOtherMatches) {
    return (
      <EmptyState
        {...EMPTY_GROUP_STATES[statusGroup]}
        actionLabel="See all packages"
        onAction={onShowAll}
      />
    );
  }
  if (searchText) return <NoSearchResults searchText={searchText} onClear={onClear} />;
  return isFiltered ? <NoFilterResults onClear={onClear} /> : <NoPackages />;
}

function NoSearchResults({ searchText, onClear }) {
  const navigation = useNavigation();
  const trackingNumber = TRACKING_NUMBER_PATTERN.test(searchText) ? searchText : undefined;
  return (
    <EmptyState
      illustration="search"
      title="No matching packages"
      message="Just ordered it? Tell us it’s coming."
      actionLabel="Pre-alert this package"
      onAction={() => navigation.navigate('PreAlert', { trackingNumber })}
    >
      <Button variant="link" title="Reset search and filters" onPress={onClear} />
    </EmptyState>
  );
}

function NoFilterResults({ onClear }) {
  return (
    <EmptyState
      illustration="search"
      title="No matching packages"
      message="None of your packages fit these filters."
      actionLabel="Clear filters"
      onAction={onClear}
    />
  );
}

function NoPackages() {
  const navigation = useNavigation();
  return (
    <EmptyState
      title="No packages yet."
      message="Use your USA address when you shop."
      actionLabel="See my addresses"
      onAction={() => navigation.navigate('Addresses')}
    />
  );
}
