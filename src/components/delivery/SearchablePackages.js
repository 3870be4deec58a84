import { useState } from 'react';
import { formatParcelTitle, joinDetails } from '../../utils/format';
import { SearchField } from '../base/SearchField';
import { EmptyState } from '../feedback/EmptyState';
import { ExpandableListCard } from '../base/ExpandableListCard';

function matchesSearch(parcel, search) {
  const text = joinDetails(
    formatParcelTitle(parcel),
    parcel.store,
    parcel.trackingNumber,
  ).toLowerCase();
  return search
    .toLowerCase()
    .split(/[\s-]+/)
    .every((term) => text.includes(term));
}

/** @param {{ packages: object[], renderRow: (parcel: object) => React.ReactElement }} props */
export function SearchablePackages({ packages, renderRow }) {
  const [search, setSearch] = useState('');
  const matches = packages.filter((parcel) => matchesSearch(parcel, search));
  return (
    <>
      <SearchField
        placeholder="Tracking number or description"
        value={search}
        onChangeText={setSearch}
      />
      {matches.length > 0 ? (
        <ExpandableListCard items={matches} renderRow={renderRow} />
      ) : (
        <EmptyState
          illustration="search"
          title="No matching packages"
          message="Try the last digits of the tracking number."
        />
      )}
    </>
  );
}
