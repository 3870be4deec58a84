import { useCustomers } from '../../hooks/customers';
import { useSearchText } from '../../hooks/useSearchText';
import { formatPhone, joinDetails } from '../../utils/format';
import { ListCard } from '../base/ListCard';
import { EmptyState } from '../feedback/EmptyState';
import { PagedList } from '../feedback/PagedList';
import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScanSearchField } from '../scanner/ScanSearchField';
import { CustomerRow } from './CustomerRow';

/**
 * A whole pushed screen that finds a customer, by typing or by scanning their account code.
 * @param {object} props
 * @param {string} props.title
 * @param {string} [props.subtitle]
 * @param {(customer: import('../../services/schema').User) => void} props.onSelect
 * @param {React.ReactNode} [props.footer]
 * @param {React.ReactNode} [props.children] Shown above the list until there is a search.
 */
export function CustomerSearch({ title, subtitle, onSelect, footer, children }) {
  const { searchText, inputProps } = useSearchText();
  const customersQuery = useCustomers(searchText);

  const renderCustomer = ({ item }) => (
    <ListCard>
      <CustomerRow
        customer={item}
        subtitle={joinDetails(item.accountNumber, item.companyName || formatPhone(item.phone))}
        onPress={() => onSelect(item)}
      />
    </ListCard>
  );

  return (
    <Screen
      scroll={false}
      footer={footer}
      header={
        <Header back title={title} subtitle={subtitle}>
          <ScanSearchField placeholder="Name, account or phone" {...inputProps} />
        </Header>
      }
    >
      <PagedList
        query={customersQuery}
        header={!searchText && children}
        renderItem={renderCustomer}
        empty={
          <EmptyState
            illustration="search"
            title="No customer found"
            message="Try part of the name, account number, phone or e-mail."
            actionLabel={searchText && 'Show all customers'}
            onAction={() => inputProps.onChangeText('')}
          />
        }
      />
    </Screen>
  );
}
