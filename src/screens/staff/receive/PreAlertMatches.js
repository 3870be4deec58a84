import { Banner } from '../../../components/base/Banner';
import { joinDetails } from '../../../utils/format';
import { ActionNotice } from './ActionNotice';

const describeContents = ({ description, store }) =>
  [description, store].filter(Boolean).join(', ');

/**
 * The pre-alerts of a tracking number. Their accounts are offered and never filled in, because an
 * account number tells the server that the label named the owner.
 * @param {object} props
 * @param {import('../../../services/schema').Package[]} props.preAlerts
 * @param {import('../../../services/schema').Customer | null} [props.customer] The owner of the entered account.
 * @param {boolean} props.isOfferedInField The account field has the button of the only pre-alert.
 * @param {(accountNumber: string) => void} props.onUseAccount
 */
export function PreAlertMatches({ preAlerts, customer, isOfferedInField, onUseAccount }) {
  const match = preAlerts.find(({ userId }) => userId === customer?.id);
  if (match) {
    return (
      <Banner
        tone="success"
        icon="link-outline"
        message={`Matches a pre-alert: ${describeContents(match)}`}
      />
    );
  }

  if (isOfferedInField) {
    const [preAlert] = preAlerts;
    return (
      <Banner
        icon="link-outline"
        message={`Pre-alerted by ${preAlert.customer.fullName}: ${describeContents(preAlert)}. Use the account if the label agrees.`}
      />
    );
  }

  return preAlerts.map((preAlert) => (
    <ActionNotice
      key={preAlert.id}
      tone={customer ? 'warning' : 'success'}
      icon="link-outline"
      title={`Pre-alerted by ${preAlert.customer.fullName}`}
      message={joinDetails(customer && 'Not the account above', describeContents(preAlert))}
      actions={[
        {
          title: `Use ${preAlert.accountNumber}`,
          onPress: () => onUseAccount(preAlert.accountNumber),
        },
      ]}
    />
  ));
}
