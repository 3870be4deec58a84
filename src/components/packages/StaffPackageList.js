import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { joinDetails } from '../../utils/format';
import { PagedList } from '../feedback/PagedList';
import { PackageCard } from './PackageCard';

function formatSubtitle({ customer, trackingNumber }) {
  const owner = customer ? joinDetails(customer.fullName, customer.accountNumber) : 'Unmatched';
  return `${owner}\n${trackingNumber}`;
}

/**
 * A PagedList of packages with their owners. A card opens its package or, with `selection`, is a
 * checkbox. Other props go to the PagedList.
 * @param {{ selection?: import('../../hooks/usePackageSelection').PackageSelection }} props
 */
export function StaffPackageList({ selection, ...listProps }) {
  const navigation = useNavigation();
  const openPackage = useCallback(
    ({ id }) => navigation.navigate('StaffPackageDetail', { packageId: id }),
    [navigation],
  );

  const renderPackage = ({ item }) => (
    <PackageCard
      parcel={item}
      subtitle={formatSubtitle(item)}
      selected={selection?.selectedIds.includes(item.id)}
      onPress={selection?.togglePackage ?? openPackage}
    />
  );

  return <PagedList renderItem={renderPackage} {...listProps} />;
}
