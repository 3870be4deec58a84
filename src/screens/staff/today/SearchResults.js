import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { ListCard } from '../../../components/base/ListCard';
import { CustomerRow } from '../../../components/customers/CustomerRow';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { QueryView } from '../../../components/feedback/QueryView';
import { GroupLabel } from '../../../components/layout/GroupLabel';
import { StaffPackageList } from '../../../components/packages/StaffPackageList';
import { useCustomers } from '../../../hooks/customers';
import { useStaffPackageList } from '../../../hooks/staffPackages';
import { flattenPages } from '../../../hooks/usePagedQuery';

const COLLAPSED_CUSTOMER_COUNT = 3;

/**
 * The customers and then the packages that match `searchText`.
 * @param {{ searchText: string, onClear: () => void }} props
 */
export function SearchResults({ searchText, onClear }) {
  const customersQuery = useCustomers(searchText);
  const listProps = useStaffPackageList({ q: searchText });
  const customers = flattenPages(customersQuery.data);
  const hasPackages = listProps.query.data?.pages[0].items.length > 0;

  const noResults = (
    <EmptyState
      illustration="search"
      title="Nothing found"
      message="Search by tracking number, account number, name, phone or e-mail."
      actionLabel="Back to Today"
      onAction={onClear}
    />
  );

  return (
    <StaffPackageList
      {...listProps}
      header={
        <>
          {customers.length > 0 && (
            <CustomerResults key={searchText} customers={customers} query={customersQuery} />
          )}
          {hasPackages && <GroupLabel title="Packages" />}
        </>
      }
      empty={
        <QueryView query={customersQuery}>{() => customers.length === 0 && noResults}</QueryView>
      }
    />
  );
}

function CustomerResults({ customers, query }) {
  const navigation = useNavigation();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCustomers = isExpanded ? customers : customers.slice(0, COLLAPSED_CUSTOMER_COUNT);

  return (
    <>
      <GroupLabel title="Customers" />
      <ListCard>
        {visibleCustomers.map((customer) => (
          <CustomerRow
            key={customer.id}
            customer={customer}
            onPress={() => navigation.navigate('CustomerDetail', { customerId: customer.id })}
          />
        ))}
        {(visibleCustomers.length < customers.length || query.hasNextPage) && (
          <Button
            variant="link"
            title="Show more customers"
            loading={query.isFetchingNextPage}
            onPress={() => (isExpanded ? query.fetchNextPage() : setIsExpanded(true))}
          />
        )}
      </ListCard>
    </>
  );
}
