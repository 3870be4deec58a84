import { useNavigation } from '@react-navigation/native';
import { Button } from '../../../components/base/Button';
import { useBookablePackages } from '../../../hooks/readyPackages';
import { useIsOnline } from '../../../hooks/useIsOnline';

/** Opens ScheduleDelivery with the packages of a failed or cancelled `delivery` selected. */
export function BookAgainButton({ delivery }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { data: bookablePackages } = useBookablePackages();
  const { packageIds } = delivery;
  const isRebooked = bookablePackages?.every(({ id }) => !packageIds.includes(id));
  const disabledReason = isOnline
    ? isRebooked && 'You’ve already booked another delivery for these packages.'
    : 'Connect to book a delivery.';
  return (
    <Button
      title="Book again"
      icon="refresh"
      disabledReason={disabledReason}
      onPress={() => navigation.navigate('ScheduleDelivery', { packageIds })}
    />
  );
}
