import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/base/Card';
import { Touchable } from '../../../components/base/Touchable';
import { DeliveryActionBar } from './DeliveryActionBar';
import { DeliverySummary } from './DeliverySummary';

export function BoardCard({ delivery }) {
  const navigation = useNavigation();
  const { id, customer, allowedActions } = delivery;
  return (
    <Card role="group" aria-label={`Delivery for ${customer.fullName}`}>
      <Touchable onPress={() => navigation.navigate('DeliveryDetail', { deliveryRequestId: id })}>
        <DeliverySummary delivery={delivery} />
      </Touchable>
      {/* The list recycles cards. The key keeps an open menu from moving to another delivery. */}
      {allowedActions.length > 0 && <DeliveryActionBar key={id} delivery={delivery} />}
    </Card>
  );
}
