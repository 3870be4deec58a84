import { Banner } from '../../../components/base/Banner';

/**
 * Says where a package goes when its account number is no customer's.
 * @param {Pick<import('../../../services/schema').ReceiptLookup, 'preAlerts' | 'receivedPackages'>} props
 */
export function UnknownAccountNotice({ preAlerts, receivedPackages }) {
  const [preAlert] = preAlerts;
  const hasSoleClaimant =
    preAlert &&
    [...preAlerts, ...receivedPackages].every(
      ({ userId }) => !userId || userId === preAlert.userId,
    );
  const destination = hasSoleClaimant
    ? `${preAlert.customer.fullName}, who pre-alerted it`
    : 'Unmatched';

  return (
    <Banner
      tone="warning"
      icon="help-circle"
      message={`No customer has this number. The package will go to ${destination}.`}
    />
  );
}
