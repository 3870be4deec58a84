import { Button } from '../../../components/base/Button';
import { flattenPages } from '../../../hooks/usePagedQuery';

/**
 * Selects every package that `query` has loaded. It renders nothing for an empty list.
 * @param {object} props
 * @param {import('../../../hooks/usePackageSelection').PackageSelection} props.selection
 * @param {import('@tanstack/react-query').UseInfiniteQueryResult} props.query
 * @param {object} [props.style]
 */
export function SelectAllButton({ selection, query, style }) {
  const loadedPackages = flattenPages(query.data);
  if (loadedPackages.length === 0) return null;

  return (
    <Button
      compact
      variant="neutral"
      title={query.hasNextPage ? `Select first ${loadedPackages.length}` : 'Select all'}
      style={style}
      onPress={() => selection.selectPackages(loadedPackages)}
    />
  );
}
