import { joinDetails } from '../../utils/format';
import { Avatar } from '../base/Avatar';
import { ListRow } from '../base/ListRow';

/**
 * A ListRow with a customer's name and account number. Other props go to the ListRow.
 * @param {{ customer: import('../../services/schema').Customer }} props
 */
export function CustomerRow({ customer, ...rowProps }) {
  const tone = customer.accountType === 'business' ? 'info' : 'success';

  return (
    <ListRow
      title={customer.fullName}
      subtitle={joinDetails(customer.accountNumber, customer.companyName)}
      leading={<Avatar name={customer.fullName} tone={tone} />}
      {...rowProps}
    />
  );
}
