import { useState } from 'react';
import { Button } from '../../../components/base/Button';
import { SegmentedControl } from '../../../components/base/SegmentedControl';
import { CardListSkeleton } from '../../../components/feedback/CardListSkeleton';
import { EmptyState } from '../../../components/feedback/EmptyState';
import { PagedList } from '../../../components/feedback/PagedList';
import { Header } from '../../../components/layout/Header';
import { Screen } from '../../../components/layout/Screen';
import { useDeliveries } from '../../../hooks/deliveries';
import { useIsOnline } from '../../../hooks/useIsOnline';
import { MyDeliveryCard } from './MyDeliveryCard';

const PERIOD_OPTIONS = [
  { value: 'upcoming', label: 'Upcoming' },
  { value: 'past', label: 'Past' },
];

const EMPTY_STATES = {
  upcoming: {
    illustration: 'van',
    title: 'No upcoming deliveries',
    message: 'When a package is ready, we can bring it to your home or office.',
  },
  past: {
    illustration: 'box',
    title: 'No past deliveries',
    message: 'Finished and cancelled deliveries stay here for your records.',
  },
};

const renderDelivery = ({ item }) => <MyDeliveryCard delivery={item} />;

export function MyDeliveriesScreen({ navigation }) {
  const [period, setPeriod] = useState('upcoming');
  const query = useDeliveries(period);
  const isOnline = useIsOnline();
  return (
    <Screen
      scroll={false}
      header={
        <Header back title="My deliveries">
          <SegmentedControl onHeader options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
        </Header>
      }
      footer={
        query.data && (
          <Button
            title="Schedule delivery"
            icon="car-outline"
            disabledReason={!isOnline && 'Connect to book a delivery.'}
            onPress={() => navigation.navigate('ScheduleDelivery')}
          />
        )
      }
      updatedAt={query.dataUpdatedAt}
    >
      <PagedList
        key={period}
        query={query}
        renderItem={renderDelivery}
        skeleton={<CardListSkeleton detailed count={3} />}
        empty={<EmptyState {...EMPTY_STATES[period]} />}
      />
    </Screen>
  );
}
