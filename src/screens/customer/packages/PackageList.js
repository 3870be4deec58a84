import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useEffect, useRef } from 'react';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { PagedList } from '../../../components/feedback/PagedList';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { PackageCard } from '../../../components/packages/PackageCard';
import { usePackageList } from '../../../hooks/packageList';
import { PinnedPackages } from './PinnedPackages';

const isPinned = (parcel) => parcel.pinnedOrder !== null;
const omitPinned = (parcels) => parcels.filter((parcel) => !isPinned(parcel));

/**
 * The pinned packages, then the others, newest first.
 * @param {object} props
 * @param {import('../../../services/packages').PackageFilter} props.filter
 * @param {import('@tanstack/react-query').UseQueryResult} props.summaryQuery Refreshed with the
 *   list. `notice` and `empty` wait for it, since their text depends on its counts.
 * @param {React.ReactNode} props.toolbar Shown first, in every state.
 * @param {React.ReactNode} props.notice Shown above the rows, if there are any.
 * @param {React.ReactNode} props.empty
 */
export function PackageList({ filter, summaryQuery, toolbar, notice, empty }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { query, onViewableItemsChanged } = usePackageList(filter);
  const firstParcels = query.data?.pages[0].items ?? [];
  const pinnedParcels = firstParcels.filter(isPinned);
  const hasPinned = pinnedParcels.length > 0;
  const isCounting = summaryQuery.isPending || summaryQuery.isPlaceholderData;
  const refetch = () => Promise.all([query.refetch(), summaryQuery.refetch()]);

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  const openPackage = useCallback(
    (parcel) => navigation.navigate('PackageDetail', { packageId: parcel.id }),
    [navigation],
  );
  const renderItem = useCallback(
    ({ item }) => <PackageCard parcel={item} onPress={openPackage} />,
    [openPackage],
  );

  const skeleton = <CardListSkeleton detailed />;
  return (
    <PagedList
      ref={listRef}
      query={{ ...query, refetch }}
      buildRows={omitPinned}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      onViewableItemsChanged={onViewableItemsChanged}
      skeleton={skeleton}
      empty={!hasPinned && (isCounting || query.isPlaceholderData ? skeleton : empty)}
      header={
        <>
          {toolbar}
          {firstParcels.length > 0 && !isCounting && notice}
          {hasPinned && <PinnedPackages parcels={pinnedParcels} onOpen={openPackage} />}
          {hasPinned && firstParcels.length > pinnedParcels.length && <GroupLabel title="Recent" />}
        </>
      }
    />
  );
}
