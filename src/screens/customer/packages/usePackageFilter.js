import { useMemo, useState } from 'react';
import { useSearchText } from '../../../hooks/useSearchText';

const buildSelection = (params) => ({
  statusGroup: 'in_transit',
  ...params,
});

/**
 * The tab, search and filters of the package list. Navigating to the list with `params` resets all
 * three, so that it shows the packages that the link counted.
 * @param {{ statusGroup?: string, queue?: string }} [params]
 */
export function usePackageFilter(params) {
  const { searchText, inputProps } = useSearchText();
  const [selection, setSelection] = useState(buildSelection(params));
  const [appliedParams, setAppliedParams] = useState(params);
  const filter = useMemo(
    () => ({ ...selection, q: searchText || undefined }),
    [selection, searchText],
  );

  function resetFilter(nextSelection) {
    setSelection(nextSelection);
    inputProps.onChangeText('');
  }

  if (params && params !== appliedParams) {
    setAppliedParams(params);
    resetFilter(buildSelection(params));
  }

  return {
    filter,
    searchInputProps: inputProps,
    updateFilter: (changes) => setSelection({ ...selection, ...changes }),
    clearFilter: () => resetFilter({ statusGroup: selection.statusGroup }),
  };
}
