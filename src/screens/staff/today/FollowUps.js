import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { formatCount } from '../../../utils/format';

function listFollowUps({ deliveryOverdueCount, heldCount, deletionRequestCount }) {
  return [
    deliveryOverdueCount > 0 && {
      title: formatCount(deliveryOverdueCount, 'overdue delivery', 'overdue deliveries'),
      subtitle: 'Booked for an earlier day',
      icon: 'alarm-outline',
      tone: 'danger',
      destination: ['Deliveries', { view: 'overdue' }],
    },
    heldCount > 0 && {
      title: formatCount(heldCount, 'held package'),
      subtitle: 'On hold or needing attention',
      icon: 'pause-circle-outline',
      tone: 'warning',
      destination: ['StaffPackageList', { title: 'Held packages', filter: { queue: 'held' } }],
    },
    deletionRequestCount > 0 && {
      title: formatCount(deletionRequestCount, 'deletion request'),
      subtitle: 'To complete within 30 days',
      icon: 'trash-outline',
      tone: 'neutral',
      destination: ['DeletionRequests'],
    },
  ].filter(Boolean);
}

/**
 * The queues that are normally empty. It renders nothing when they all are.
 * @param {{ today: import('../../../services/schema').Today }} props
 */
export function FollowUps({ today }) {
  const navigation = useNavigation();
  const followUps = listFollowUps(today);
  if (followUps.length === 0) return null;

  return (
    <ListCard>
      {followUps.map(({ destination, ...rowProps }) => (
        <ListRow
          key={rowProps.icon}
          {...rowProps}
          onPress={() => navigation.navigate(...destination)}
        />
      ))}
    </ListCard>
  );
}
