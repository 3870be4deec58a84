import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { NoticeCard } from '../../../components/account/NoticeCard';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { Section } from '../../../components/layout/Section';
import { PackageCard } from '../../../components/packages/PackageCard';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { STATUS_GROUPS } from '../../../constants/statusGroups';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { CustomerProfile } from './CustomerProfile';

const STATUS_GROUP_OPTIONS = Object.values(STATUS_GROUPS);

/**
 * A customer's packages, in one list that scrolls with their profile.
 * @param {{ customer: import('../../../services/schema').User }} props
 */
export function CustomerPackages({ customer }) {
  const navigation = useNavigation();
  const [statusGroup, setStatusGroup] = useState('all');
  const listProps = useStaffPackageList({ userId: customer.id, statusGroup });

  const renderPackage = ({ item }) => (
    <PackageCard
      parcel={item}
      subtitle={item.trackingNumber}
      onPress={() => navigation.navigate('StaffPackageDetail', { packageId: item.id })}
    />
  );

  return (
    <StaffPackageList
      {...listProps}
      renderItem={renderPackage}
      header={
        <>
          <CustomerProfile customer={customer} />
          <Section title="Packages">
            <SegmentedControl
              options={STATUS_GROUP_OPTIONS}
              value={statusGroup}
              onChange={setStatusGroup}
            />
          </Section>
        </>
      }
      empty={
        <NoticeCard
          tone="neutral"
          icon="cube-outline"
          title={statusGroup === 'all' ? 'No packages yet' : 'No packages in this group'}
          message={`Everything received or pre-alerted for ${customer.accountNumber} is listed under All.`}
        />
      }
    />
  );
}
