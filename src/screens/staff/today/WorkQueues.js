import { useNavigation } from '@react-navigation/native';
import { ShortcutGrid } from '../../../components/base/ShortcutGrid';
import { ShortcutTile } from '../../../components/base/ShortcutTile';
import { formatCount } from '../../../utils/format';
import { formatElapsed } from '../../../utils/formatDate';

const NOTHING_WAITING = 'Nothing waiting';

const describeOldest = (time) => (time ? `Oldest ${formatElapsed(time)}` : NOTHING_WAITING);

function describeUnmatched({ unmatchedCount, unmatchedWithSuggestionCount }) {
  if (unmatchedWithSuggestionCount > 0) {
    return formatCount(unmatchedWithSuggestionCount, 'has a suggestion', 'have suggestions');
  }
  return unmatchedCount > 0 ? 'Waiting for an owner' : NOTHING_WAITING;
}

function describeDeliveries({ deliveryCount, deliveryOutCount, deliveryDoneCount }) {
  return deliveryCount > 0
    ? `${deliveryOutCount} out, ${deliveryDoneCount} delivered`
    : 'None booked';
}

/** @param {{ today: import('../../../services/schema').Today }} props */
export function WorkQueues({ today }) {
  const navigation = useNavigation();

  return (
    <ShortcutGrid>
      <ShortcutTile
        title="Invoices to review"
        subtitle={describeOldest(today.oldestInvoiceAt)}
        icon="document-text-outline"
        tone="warning"
        count={today.invoiceReviewCount}
        onPress={() => navigation.navigate('InvoiceReview')}
      />
      <ShortcutTile
        title="Unmatched"
        subtitle={describeUnmatched(today)}
        icon="help-circle-outline"
        tone="danger"
        count={today.unmatchedCount}
        onPress={() => navigation.navigate('Unmatched')}
      />
      <ShortcutTile
        title="Deliveries today"
        subtitle={describeDeliveries(today)}
        icon="car-outline"
        tone="info"
        count={today.deliveryCount}
        onPress={() => navigation.navigate('Deliveries', { view: 'today' })}
      />
      <ShortcutTile
        title="Unread messages"
        subtitle={describeOldest(today.oldestUnreadMessageAt)}
        icon="chatbubbles-outline"
        tone="violet"
        count={today.unreadMessageCount}
        onPress={() => navigation.navigate('Inbox')}
      />
    </ShortcutGrid>
  );
}
