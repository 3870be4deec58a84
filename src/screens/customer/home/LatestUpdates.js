import { useNavigation } from '@react-navigation/native';
import { ListCard } from '../../../components/base/ListCard';
import { ListRow } from '../../../components/base/ListRow';
import { Section } from '../../../components/layout/Section';
import { getStatusDisplay } from '../../../constants/packageStatus';
import { MODES } from '../../../constants/services';
import { joinDetails } from '../../../utils/format';
import { formatRecency } from '../../../utils/formatDate';

function EventRow({ event }) {
  const navigation = useNavigation();
  const { label, tone, icon } = getStatusDisplay(event.status, event.origin);
  return (
    <ListRow
      compact
      title={label}
      subtitle={joinDetails(event.description || event.trackingNumber, event.location)}
      icon={event.status === 'in_transit' ? MODES[event.mode].icon : icon}
      tone={tone}
      value={formatRecency(event.at)}
      trailing={null}
      onPress={() => navigation.navigate('PackageDetail', { packageId: event.packageId })}
    />
  );
}

/** @param {{ events: import('../../../services/schema').Home['latestEvents'] }} props */
export function LatestUpdates({ events }) {
  const navigation = useNavigation();
  return (
    <Section
      title="Latest updates"
      actionLabel="See all"
      onAction={() => navigation.navigate('Packages', { statusGroup: 'all' })}
    >
      <ListCard dividers={false}>
        {events.map((event) => (
          <EventRow key={event.id} event={event} />
        ))}
      </ListCard>
    </Section>
  );
}
