import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/base/Card';
import { Icon } from '../../../components/base/Icon';
import { Text } from '../../../components/base/Text';
import { Row } from '../../../components/layout/Row';
import { radii, sizes, spacing } from '../../../styles/theme';
import { formatCount, formatNumber } from '../../../utils/format';

function listFollowUps({ deliveryOverdueCount, heldCount, deletionRequestCount }) {
  return [
    deliveryOverdueCount > 0 && {
      title: `${formatNumber(deliveryOverdueCount)} overdue`,
      label: formatCount(deliveryOverdueCount, 'overdue delivery', 'overdue deliveries'),
      icon: 'car',
      tone: 'danger',
      destination: ['Deliveries', { view: 'overdue' }],
    },
    heldCount > 0 && {
      title: `${formatNumber(heldCount)} held`,
      label: formatCount(heldCount, 'held package'),
      icon: 'cube',
      tone: 'warning',
      destination: ['StaffPackageList', { title: 'Held packages', filter: { queue: 'held' } }],
    },
    deletionRequestCount > 0 && {
      title: formatCount(deletionRequestCount, 'deletion'),
      label: formatCount(deletionRequestCount, 'deletion request'),
      icon: 'person-remove',
      tone: 'neutral',
      destination: ['DeletionRequests'],
    },
  ].filter(Boolean);
}

/**
 * The queues that are normally empty, in one row. It renders nothing when they all are.
 * @param {{ today: import('../../../services/schema').Today }} props
 */
export function FollowUps({ today }) {
  const navigation = useNavigation();
  const followUps = listFollowUps(today);
  if (followUps.length === 0) return null;

  return (
    <Row wrap gap="sm">
      {followUps.map(({ title, label, icon, tone, destination }) => (
        <Card
          key={icon}
          aria-label={label}
          style={styles.card}
          onPress={() => navigation.navigate(...destination)}
        >
          <Icon name={icon} size={16} color={tone} />
          <Text variant="secondaryBold">{title}</Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    padding: spacing.xs,
    borderRadius: radii.input,
  },
});
