import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { formatOwner } from '../customers/formatOwner';
import { CardListSkeleton } from '../feedback/CardListSkeleton';
import { PagedList } from '../feedback/PagedList';
import { PackageCard } from './PackageCard';

/**
 * A PagedList of packages with their owners. A card opens its package or, with `selection`, is a
 * checkbox. Other props go to the PagedList.
 * @param {object} props
 * @param {import('../../hooks/usePackageSelection').PackageSelection} [props.selection]
 * @param {(parcel: object) => React.ReactNode} [props.renderAction] The `action` of a PackageCard.
 */
export function StaffPackageList({ selection, renderAction, ...listProps }) {
  const navigation = useNavigation();
  const openPackage = useCallback(
    ({ id }) => navigation.navigate('StaffPackageDetail', { packageId: id }),
    [navigation],
  );

  const renderPackage = ({ item }) => (
    <PackageCard
      parcel={item}
      subtitle={`${formatOwner(item)}\n${item.trackingNumber}`}
      selected={selection?.selectedIds.includes(item.id)}
      action={renderAction?.(item)}
      onPress={selection?.togglePackage ?? openPackage}
    />
  );

  return (
    <PagedList renderItem={renderPackage} skeleton={<CardListSkeleton detailed />} {...listProps} />
  );
}
