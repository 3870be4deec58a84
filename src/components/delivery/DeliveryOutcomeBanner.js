import { joinDetails } from '../../utils/format';
import { formatDateTime } from '../../utils/formatDate';
import { Banner } from '../base/Banner';

/** How a delivery ended. It renders nothing for one that is still active. */
export function DeliveryOutcomeBanner({ delivery }) {
  const { status, recipientName, reason, completedAt, returnedAt } = delivery;
  switch (status) {
    case 'delivered':
      return (
        <Banner
          tone="success"
          title={`Received by ${recipientName}`}
          message={formatDateTime(completedAt)}
        />
      );
    case 'failed': {
      const returnState = returnedAt
        ? `Returned to the branch: ${formatDateTime(returnedAt)}`
        : 'On the way back to the branch';
      return (
        <Banner tone="danger" title="We couldn’t deliver" message={`${reason}\n${returnState}`} />
      );
    }
    case 'cancelled':
      return (
        <Banner
          tone="warning"
          icon="close-circle"
          title="This delivery was cancelled"
          message={joinDetails(reason, formatDateTime(completedAt))}
        />
      );
    default:
      return null;
  }
}
