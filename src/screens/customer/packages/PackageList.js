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
 * @param {React.ReactNode} props.toolbar Shown first, in every state.
 * @param {React.ReactNode} props.notice Shown above the rows, if there are any.
 * @param {React.ReactNode} props.empty
 */
export function PackageList({ filter, toolbar, notice, empty }) {
  const navigation = useNavigation();
  const listRef = useRef(null);
  const { query, onViewableItemsChanged } = usePackageList(filter);
  const firstParcels = query.data?.pages[0].items ?? [];
  const pinnedParcels = firstParcels.filter(isPinned);
  const hasPinned = pinnedParcels.length > 0;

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
      query={query}
      buildRows={omitPinned}
      renderItem={renderItem}
      keyboardDismissMode="on-drag"
      onViewableItemsChanged={onViewableItemsChanged}
      skeleton={skeleton}
      empty={!hasPinned && (query.isPlaceholderData ? skeleton : empty)}
      header={
        <>
          {toolbar}
          {firstParcels.length > 0 && notice}
          {hasPinned && <PinnedPackages parcels={pinnedParcels} onOpen={openPackage} />}
          {hasPinned && firstParcels.length > pinnedParcels.length && <GroupLabel title="Recent" />}
        </>
      }
    />
  );
}
